import { randomUUID } from "node:crypto";
import { DAY, formatDay, wallClock } from "../../domain/time";
import { urlOf } from "../support/stack";
import {
  callAs,
  expect,
  findDocuments,
  getButton,
  getExactText,
  getField,
  getText,
  REFUSALS,
  signIn,
  test,
} from "./support";
import { callCreateBooking, confirmPayment } from "./support/checkout";
import { createRotatedVideoFile, createVideoFile } from "./support/gallery";
import { fillListingForm, LISTING_TITLE, pickVideo } from "./support/listingForm";

const EMPTY_FEED_MESSAGE = "No adventures here yet. Try another city.";

async function expectHostVideoPlaying(page, host) {
  const video = page.locator(`video[src*="${host.id}"]`).filter({ visible: true });
  await expect
    .poll(() => video.evaluate((element) => !element.paused && element.currentTime > 0))
    .toBe(true);
}

/** The feed index is updated by a trigger, so the feed is reloaded until `text` appears. */
function reloadUntilVisible(page, text) {
  return expect(async () => {
    await page.reload();
    await expect(getExactText(page, text)).toBeVisible({ timeout: 5000 });
  }).toPass();
}

async function saveTitle(page, title) {
  await getButton(page, "Edit listing").click();
  await getField(page, "Title").fill(title);
  await getButton(page, "Save").click();
}

test("acceptance 2: a submitted experience is pending, and absent from the feed until approved", async ({
  page,
  secondPage: curatorPage,
  thirdPage: travellerPage,
  backend,
  town,
  createUser,
}) => {
  const host = await createUser({ displayName: `Rui ${randomUUID().slice(0, 8)}` });

  await test.step("the host submits a 30 s vertical video", async () => {
    await signIn(page, host, "/profile");
    await getButton(page, "Become a host").click();
    await getButton(page, "Start hosting").click();
    await getButton(page, "New listing").click();
    await pickVideo(page, await createVideoFile({ seconds: 30 }));
    await fillListingForm(page, town);
    await getButton(page, "Submit for review").click();
    await expect(getExactText(page, "Pending review")).toBeVisible();

    expect(await findDocuments(backend, "experiences", "hostId", host.id)).toMatchObject([
      { status: "pending", priceMinor: 2450 },
    ]);
    const [video] = await findDocuments(backend, "videos", "hostId", host.id);
    expect(video).toMatchObject({ status: "ready", durationSec: 30 });
    expect((await fetch(`${urlOf("standIns")}/media/${video.thumbnailKey}`)).ok).toBe(true);
  });

  await test.step("the traveller's feed is empty", async () => {
    await signIn(travellerPage, await createUser());
    await expect(getText(travellerPage, EMPTY_FEED_MESSAGE)).toBeVisible();
  });

  await test.step("the curator watches and approves it", async () => {
    await signIn(curatorPage, await createUser({ role: "curator" }), "/profile");
    await getButton(curatorPage, /Review queue/).click();
    await getButton(curatorPage, new RegExp(host.displayName)).click();
    await expectHostVideoPlaying(curatorPage, host);
    await getButton(curatorPage, "Nocturism").click();
    await getField(curatorPage, "Tags").fill("Night, water");
    await getButton(curatorPage, "Approve").click();
    await expect(getExactText(page, "Live")).toBeVisible();
  });

  await test.step("it plays in the traveller's feed", async () => {
    await reloadUntilVisible(travellerPage, LISTING_TITLE);
    await expectHostVideoPlaying(travellerPage, host);
  });
});

test("a host lists a weekly tour, changes its price, sees a guest and calls off a date", async ({
  page,
  secondPage: guestPage,
  backend,
  town,
  createUser,
}) => {
  const host = await createUser({ role: "host" });
  const guest = await createUser({ displayName: "Imogen Wanders" });
  const firstDay = wallClock(backend.now() + 3 * DAY, "Asia/Tokyo").day;

  await test.step("submit it with a corrected time zone", async () => {
    await signIn(page, host, "/studio");
    await getButton(page, "New listing").click();
    await pickVideo(page, await createRotatedVideoFile());
    await fillListingForm(page, town);
    await getButton(page, /^Time zone,/).click();
    await getField(page, /Search by city or country/).fill("osaka");
    await getButton(page, /^Tokyo/).click();
    await getButton(page, "Submit for review").click();
  });

  await test.step("add four weekly slots", async () => {
    await getButton(page, "Add dates").click();
    await getField(page, "Date").fill(firstDay);
    await getField(page, /Start time/).fill("21:00");
    await page.getByRole("switch", { name: "Repeat weekly" }).click();
    await getButton(page, "Add 4 dates").click();
    await expect(getButton(page, /21:00 0 of 8 seats/)).toHaveCount(4);
  });

  const [{ id: experienceId, revision }] = await findDocuments(
    backend,
    "experiences",
    "hostId",
    host.id,
  );

  await test.step("stay approved through a price change", async () => {
    const curator = await createUser({ role: "curator" });
    await callAs(curator, "approveListing", {
      experienceId,
      revision,
      category: "nocturism",
      tags: [],
    });
    await expect(getExactText(page, "Live")).toBeVisible();
    await getButton(page, "Edit listing").click();
    await getField(page, "Price per guest").fill("€ 30");
    await getButton(page, "Save").click();
    await expect(getButton(page, /Nocturism.*€30.*Live/i)).toBeVisible();
  });

  const booking = await test.step("see a paid booking appear in the guest list", async () => {
    await getButton(page, new RegExp(`^${formatDay(firstDay)}, 21:00`)).click();
    await expect(getExactText(page, "Nobody has booked this date.")).toBeVisible();

    const slots = await findDocuments(backend, "slots", "experienceId", experienceId);
    const [firstSlot] = slots.toSorted((a, b) => a.startsAt - b.startsAt);
    const hold = await callCreateBooking(guest, firstSlot.id, {
      guests: 2,
      expectedTotalMinor: 6000,
    });
    await confirmPayment(page.request, hold);

    const [paidBooking] = await findDocuments(backend, "bookings", "slotId", firstSlot.id);
    await expect(getExactText(page, guest.displayName)).toBeVisible();
    await expect(getExactText(page, `2 guests · ${paidBooking.reference}`)).toBeVisible();
    await expect(getExactText(page, "Paid")).toBeVisible();
    await expect(getButton(page, "Delete this date")).toBeHidden();
    return paidBooking;
  });

  await test.step("call off the date", async () => {
    await getButton(page, "Call off this date").click();
    await getField(page, "Reason").fill("Gale warning on the river");
    await getButton(page, "Call off and refund").click();
    await expect(getExactText(page, "Refunded")).toBeVisible();

    await signIn(guestPage, guest, `/ticket/${booking.id}`);
    await expect(getText(guestPage, "Gale warning on the river")).toBeVisible();
  });
});

test("a slot in the past is refused", async ({ page, publishExperience, allowErrors }) => {
  allowErrors(REFUSALS);
  const { id, host } = await publishExperience();
  await signIn(page, host, `/studio/listings/${id}`);
  await getButton(page, "Add dates").click();
  await getField(page, "Date").fill("2020-01-02");
  await getButton(page.getByRole("dialog"), /^Add (1 )?date$/).click();
  await expect(getText(page, "already passed in Lisbon")).toBeVisible();
});

test("an archived listing leaves the feed", async ({
  page,
  secondPage: travellerPage,
  createUser,
  publishExperience,
}) => {
  const { id, host, title } = await publishExperience();
  await signIn(travellerPage, await createUser());
  await expect(getExactText(travellerPage, title)).toBeVisible();

  await signIn(page, host, `/studio/listings/${id}`);
  await getButton(page, "Archive").click();
  await getButton(page, "Archive listing").click();
  await expect(getExactText(page, "Archived")).toBeVisible();
  await reloadUntilVisible(travellerPage, EMPTY_FEED_MESSAGE);
});

test("changing an approved title returns the listing to pending after a warning", async ({
  page,
  publishExperience,
}) => {
  const { id, host } = await publishExperience();
  await signIn(page, host, `/studio/listings/${id}`);
  await saveTitle(page, "Best kayak ever");
  await expect(getText(page, "Tickets already sold stay valid")).toBeVisible();
  await getButton(page, "Save and send").click();
  await expect(getExactText(page, "Pending review")).toBeVisible();
});

test.describe("while a curator has a pending listing open", () => {
  test.beforeEach(async ({ page, secondPage: curatorPage, createUser, publishExperience }) => {
    const { id, host } = await publishExperience({ status: "pending" });
    await signIn(page, host, `/studio/listings/${id}`);
    await signIn(curatorPage, await createUser({ role: "curator" }), `/review/${id}`);
    await expect(getButton(curatorPage, "Approve")).toBeVisible();
  });

  test("an edit hides Approve until the curator loads the new revision", async ({
    page,
    secondPage: curatorPage,
  }) => {
    await saveTitle(page, "BEST KAYAK EVER");
    await expect(getButton(curatorPage, "Approve")).toBeHidden();
    await getButton(curatorPage, "Show the new version").click();
    await expect(getExactText(curatorPage, "BEST KAYAK EVER")).toBeVisible();
    await expect(getButton(curatorPage, "Approve")).toBeVisible();
  });

  test("a rejection shows its reason to the host", async ({ page, secondPage: curatorPage }) => {
    await getButton(curatorPage, "Reject").click();
    await getField(curatorPage, "Reason").fill("The video is too dark.");
    await getButton(curatorPage, "Send rejection").click();
    await expect(getExactText(page, "The curator said: The video is too dark.")).toBeVisible();
  });
});
