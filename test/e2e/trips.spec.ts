import { bookingStop } from "../../domain/trips/stops";
import { addBooking } from "../support/records";
import { addPlan, addSaves, readOwnList } from "../support/trips";
import {
  expect,
  expectAccessible,
  getButton,
  getExactText,
  getField,
  signIn,
  test,
} from "./support";
import {
  addPlace,
  deleteItem,
  expectItinerary,
  moveItem,
  openTripsPane,
  renameItinerary,
} from "./support/trips";

test("acceptance 3: the heart adds an experience to the wishlist, and removes it again", async ({
  page,
  backend,
  user,
  publishExperience,
}) => {
  const experience = await publishExperience();
  const readWishlist = () => readOwnList(backend, user, "wishlist");
  await signIn(page, user);

  await getButton(page, "Save to wishlist").click();
  await openTripsPane(page, "Wishlist");
  const tile = page.getByRole("group", { name: experience.title });
  await expect(tile).toContainText("from €25 · 2 h");
  await expect.poll(readWishlist).toMatchObject([{ experienceId: experience.id }]);

  await getButton(tile, "Remove from wishlist").click();
  await expect(getExactText(page, "Nothing saved. Start swiping.")).toBeVisible();
  await expect.poll(readWishlist).toEqual([]);
});

test("a saved experience that was archived is marked unavailable and can be removed", async ({
  page,
  backend,
  user,
  publishExperience,
}) => {
  const experience = await publishExperience({ status: "archived" });
  await addSaves(backend, user, [experience]);
  await signIn(page, user, "/trips/wishlist");

  await expect(getExactText(page, "No longer available")).toBeVisible();
  await getButton(page, "Remove from wishlist").click();
  await expect.poll(() => readOwnList(backend, user, "wishlist")).toEqual([]);
});

test("Detail adds an experience to a new itinerary", async ({
  page,
  backend,
  user,
  publishExperience,
}) => {
  const experience = await publishExperience();
  await signIn(page, user, `/experience/${experience.id}`);
  await getButton(page, "Add to itinerary").click();
  await getField(page, "Name").fill("Spring break");
  await getField(page, "First day").fill("2099-03-05");
  await expectAccessible(page);
  await getButton(page, "Create and add").click();

  await expect(getExactText(page, "Added to day 1 of Spring break")).toBeVisible();
  await expect
    .poll(() => readOwnList(backend, user, "itineraries"))
    .toMatchObject([{ title: "Spring break", startDate: "2099-03-05", days: 3 }]);
  await expect
    .poll(() => readOwnList(backend, user, "itineraryItems"))
    .toMatchObject([{ experienceId: experience.id, dayIndex: 0 }]);
});

test("a ticket is added to the itinerary day of its slot", async ({ page, backend, user }) => {
  await addPlan(backend, user, [[], [], []], { startDate: "2099-03-05" });
  const booking = await addBooking(backend, {
    userId: user.id,
    startsAt: Date.parse("2099-03-06T20:30Z"),
  });
  await signIn(page, user, `/ticket/${booking.id}`);
  await getButton(page, "Add to itinerary").click();
  await getButton(page, "Add to day 2").click();

  await expect
    .poll(() => readOwnList(backend, user, "itineraryItems"))
    .toMatchObject([{ bookingId: booking.id, dayIndex: 1 }]);
});

test("the item of a refunded booking is marked refunded", async ({ page, backend, user }) => {
  const booking = await addBooking(backend, {
    userId: user.id,
    title: "Fado cellar",
    status: "refunded",
  });
  const itinerary = await addPlan(backend, user, [[bookingStop(booking)]]);
  await signIn(page, user, `/itineraries/${itinerary.id}`);
  await expect(getButton(page, /^Fado cellar/)).toContainText("Refunded");
});

test("added, reordered, moved and deleted items keep their order after a restart", async ({
  page,
  backend,
  user,
}) => {
  const itinerary = await addPlan(backend, user, [["Castle", "Museum", "Flea market"], []]);
  await signIn(page, user, `/itineraries/${itinerary.id}`);
  await addPlace(page, 1, "Custard tarts");
  await moveItem(page, "Custard tarts", "Move earlier");
  await moveItem(page, "Castle", /^Day 2/);
  await deleteItem(page, "Museum");
  await expect
    .poll(() => readOwnList(backend, user, "itineraryItems"))
    .not.toContainEqual(expect.objectContaining({ placeName: "Museum" }));

  await page.reload();
  await expectItinerary(page, [["Custard tarts", "Flea market"], ["Castle"]]);
});

test("an itinerary can be renamed", async ({ page, backend, user }) => {
  const itinerary = await addPlan(backend, user, [[]]);
  await signIn(page, user, `/itineraries/${itinerary.id}`);
  await renameItinerary(page, "Lisbon by night");
  await expect
    .poll(() => readOwnList(backend, user, "itineraries"))
    .toMatchObject([{ title: "Lisbon by night" }]);
});

test("deleting an itinerary deletes its items", async ({ page, backend, user }) => {
  await addPlan(backend, user, [["Castle"]]);
  await signIn(page, user, "/trips/itineraries");
  await getButton(page, /^Long weekend/).click();
  await getButton(page, "Delete itinerary").click();
  await getButton(page, "Delete").click();

  await expect(getExactText(page, "No plans yet. Ask Bored AI or import a video.")).toBeVisible();
  await expect.poll(() => readOwnList(backend, user, "itineraryItems")).toEqual([]);
});
