import { conversationIdOf } from "../../domain/messages/conversation";
import { addBooking } from "../support/records";
import { addMessages, addThread } from "../support/threads";
import { addPlan, addSaves, ownList, readOwnList } from "../support/trips";
import {
  blockBackend,
  expect,
  getButton,
  getExactText,
  getTab,
  OFFLINE_ERRORS,
  REFUSALS,
  signIn,
  submitCredentials,
  test,
  unblockBackend,
} from "./support";
import {
  addPlace,
  deleteItem,
  expectItinerary,
  moveItem,
  openTripsPane,
  renameItinerary,
  submitMessage,
} from "./support/trips";

test.beforeEach(({ allowErrors }) => allowErrors(OFFLINE_ERRORS));

/** Returns the JSON string that redux-persist stored for `slice`. */
function readPersistedSlice(page, slice) {
  return page.evaluate((key) => localStorage.getItem(key), `persist:oddjaunt/${slice}`);
}

const expectOutboxLength = (page, length) =>
  expect
    .poll(async () => JSON.parse(await readPersistedSlice(page, "outbox")))
    .toHaveLength(length);

async function readMessageTexts({ db }, experience, user) {
  const path = `conversations/${conversationIdOf(experience.id, user.id)}/messages`;
  return (await db.collection(path).orderBy("sentAt").get()).docs.map((message) =>
    message.get("text"),
  );
}

async function readSortedNames(backend, user, list) {
  const documents = await readOwnList(backend, user, list);
  return documents.map(({ title, placeName }) => title ?? placeName).sort();
}

test("offline edits and the ticket survive restarts, and each edit is sent once on reconnect", async ({
  page,
  backend,
  createUser,
  publishExperience,
}) => {
  const user = await createUser();
  const kayak = await publishExperience({ title: "Night kayak" });
  const booking = await addBooking(backend, { userId: user.id, title: "Fado cellar" });
  await addSaves(backend, user, [{ ...kayak, id: "an-old-idea", title: "Old idea" }]);
  await addPlan(backend, user, [["Castle", "Flea market"], []]);
  const thread = await addThread(backend, kayak, user);
  await addMessages(backend, thread, [
    { senderId: kayak.hostId, text: "Bring a towel", sentAt: 1 },
  ]);

  await signIn(page, user);
  await expect(getButton(page, "Save to wishlist")).toBeVisible();
  await getTab(page, "Messages").click();
  await getButton(page, /Bring a towel/).click();
  await expect.poll(() => readPersistedSlice(page, "recent")).toContain("Bring a towel");
  for (const text of [booking.reference, "Old idea", "Castle", "Long weekend", "readUntil"])
    await expect.poll(() => readPersistedSlice(page, "always")).toContain(text);

  await blockBackend(page);
  await page.reload();
  await expect(getExactText(page, "Bring a towel")).toBeVisible();
  await submitMessage(page, "Which dock?");
  await submitMessage(page, "We are two");
  await expect(getExactText(page, "Waiting to send")).toHaveCount(2);
  await getButton(page, "Back").click();
  await getButton(page, "Save to wishlist").click();
  await openTripsPane(page, "Wishlist");
  await getButton(page.getByRole("group", { name: "Old idea" }), "Remove from wishlist").click();
  await openTripsPane(page, "Itineraries");
  await getButton(page, /^Long weekend/).click();
  await addPlace(page, 2, "Custard tarts");
  await moveItem(page, "Castle", /^Day 2/);
  await deleteItem(page, "Flea market");
  await expectOutboxLength(page, 7);

  await page.reload();
  await expectItinerary(page, [[], ["Custard tarts", "Castle"]]);
  await expect(getExactText(page, /7 changes will be sent when you reconnect/)).toBeVisible();
  await getButton(page, "Back").click();
  await openTripsPane(page, "Bookings");
  await getButton(page, /Fado cellar/).click();
  await expect(getExactText(page, booking.reference)).toBeVisible();
  expect(await readSortedNames(backend, user, "wishlist")).toEqual(["Old idea"]);

  await unblockBackend(page);
  await expectOutboxLength(page, 0);
  expect(await readMessageTexts(backend, kayak, user)).toEqual([
    "Bring a towel",
    "Which dock?",
    "We are two",
  ]);
  expect(await readSortedNames(backend, user, "wishlist")).toEqual(["Night kayak"]);
  expect(await readSortedNames(backend, user, "itineraryItems")).toEqual([
    "Castle",
    "Custard tarts",
  ]);
  await getButton(page, "Back").click();
  await openTripsPane(page, "Itineraries");
  await getButton(page, /^Long weekend/).click();
  await expectItinerary(page, [[], ["Custard tarts", "Castle"]]);
});

test("a crash between a write and its acknowledgement duplicates nothing", async ({
  page,
  context,
  backend,
  createUser,
  publishExperience,
}) => {
  const user = await createUser();
  const experience = await publishExperience();
  await addPlan(backend, user, [[]]);
  await signIn(page, user, `/messages/${experience.id}`);
  await expect(getExactText(page, "Ask the host anything")).toBeVisible();
  await expect.poll(() => readPersistedSlice(page, "always")).toContain("Long weekend");

  await context.setOffline(true);
  await submitMessage(page, "Which dock?");
  await getButton(page, "Back").click();
  await openTripsPane(page, "Itineraries");
  await getButton(page, /^Long weekend/).click();
  await addPlace(page, 1, "Castle");
  await addPlace(page, 1, "Flea market");
  await expectOutboxLength(page, 3);

  // Simulates the crash: writes reach the server, but their acknowledgements are never persisted.
  await page.evaluate(() => void (Storage.prototype.setItem = () => {}));
  await context.setOffline(false);
  await expect
    .poll(() => readSortedNames(backend, user, "itineraryItems"))
    .toEqual(["Castle", "Flea market"]);
  await expectOutboxLength(page, 3);

  // A non-idempotent replay would undo this deletion by another device.
  const items = ownList(backend, user, "itineraryItems");
  await (await items.where("placeName", "==", "Castle").get()).docs[0].ref.delete();

  await page.reload();
  await expectOutboxLength(page, 0);
  await expectItinerary(page, [["Flea market"]]);
  expect(await readSortedNames(backend, user, "itineraryItems")).toEqual(["Flea market"]);
  expect(await readMessageTexts(backend, experience, user)).toEqual(["Which dock?"]);
});

async function openItineraryOffline(page, user, itinerary, expectedItems) {
  await signIn(page, user, `/itineraries/${itinerary.id}`);
  await expectItinerary(page, expectedItems);
  await page.context().setOffline(true);
}

test("two devices that edit different items both keep their edits", async ({
  page: phone,
  secondPage: tablet,
  backend,
  createUser,
}) => {
  const user = await createUser();
  const items = [["Castle", "Market", "Tram"], []];
  const itinerary = await addPlan(backend, user, items);
  for (const device of [phone, tablet]) await openItineraryOffline(device, user, itinerary, items);

  await moveItem(phone, "Castle", /^Day 2/);
  await renameItinerary(phone, "Hills and trams");
  await moveItem(tablet, "Tram", "Move earlier");
  await addPlace(tablet, 1, "Custard tarts");

  await phone.context().setOffline(false);
  await expectOutboxLength(phone, 0);
  await tablet.context().setOffline(false);
  for (const device of [phone, tablet]) {
    await expectItinerary(device, [["Tram", "Market", "Custard tarts"], ["Castle"]]);
    await expect(device.getByRole("heading", { name: "Hills and trams" })).toBeVisible();
  }
});

test("a rejected edit is shown and does not block later edits", async ({
  page,
  context,
  backend,
  createUser,
  allowErrors,
}) => {
  allowErrors(REFUSALS);
  const user = await createUser();
  const items = [["Museum"], []];
  await openItineraryOffline(page, user, await addPlan(backend, user, items), items);
  await moveItem(page, "Museum", /^Day 2/);
  await addPlace(page, 1, "Custard tarts");

  const [museum] = await readOwnList(backend, user, "itineraryItems");
  await ownList(backend, user, "itineraryItems").doc(museum.id).delete();
  await context.setOffline(false);

  await expect(page.getByRole("alert")).toContainText("Your change to “Museum” wasn't saved.");
  await expect
    .poll(() => readSortedNames(backend, user, "itineraryItems"))
    .toEqual(["Custard tarts"]);
});

test("sign-out warns about unsent edits", async ({
  page,
  context,
  createUser,
  publishExperience,
}) => {
  await publishExperience();
  await signIn(page, await createUser());
  await expect(getButton(page, "Save to wishlist")).toBeVisible();

  await context.setOffline(true);
  await getButton(page, "Save to wishlist").click();
  await getTab(page, "Profile").click();
  await getButton(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("1 change on this device hasn't been sent.");
});

test("a second account on the device gets no data or unsent edits of the first", async ({
  page,
  context,
  backend,
  createUser,
  publishExperience,
}) => {
  const firstUser = await createUser();
  const secondUser = await createUser();
  const experience = await publishExperience();
  await addPlan(backend, firstUser, [["Secret beach"]]);
  await addBooking(backend, { userId: firstUser.id });
  await signIn(page, firstUser, `/messages/${experience.id}`);
  await submitMessage(page, "A private question");
  await expect(getExactText(page, /^Sent /)).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, "Save to wishlist")).toBeVisible();

  await context.setOffline(true);
  await getButton(page, "Save to wishlist").click();
  await getTab(page, "Profile").click();
  await getButton(page, "Sign out").click();
  await getButton(page, "Sign out anyway").click();
  await context.setOffline(false);
  // No reload here: it would clear any state that leaked in memory.
  await submitCredentials(page, secondUser);

  await getTab(page, "Messages").click();
  await expect(getExactText(page, "No messages yet")).toBeVisible();
  await openTripsPane(page, "Wishlist");
  await expect(getExactText(page, "Nothing saved. Start swiping.")).toBeVisible();
  await openTripsPane(page, "Itineraries");
  await expect(getExactText(page, "No plans yet. Ask Bored AI or import a video.")).toBeVisible();
  const storage = await page.evaluate(() => JSON.stringify(localStorage));
  for (const privateText of [firstUser.id, "Secret beach", "A private question"]) {
    expect(storage).not.toContain(privateText);
  }
  expect(await readOwnList(backend, secondUser, "wishlist")).toEqual([]);
});
