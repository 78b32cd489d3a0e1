import { HOUR } from "../../domain/time";
import { addSlot } from "../support/records";
import {
  callAs,
  expect,
  expectAccessible,
  getButton,
  getExactText,
  getTab,
  getText,
  OFFLINE_ERRORS,
  readField,
  REFUSALS,
} from "./support";
import { callCreateBooking, payWithTestCard, test } from "./support/checkout";

async function createUnpaidHold(page) {
  await getButton(page, "Pay €25.00").click();
  await getButton(page, "Close").click();
}

test("acceptance 4: paying for two guests marks the booking paid and books two seats", async ({
  page,
  openBooking,
}) => {
  const { readBookedCount, readStatuses } = await openBooking({ capacity: 4, booked: 0 });
  await getButton(page, "More guests").click();
  await payWithTestCard(page, "€50.00");

  expect(await readStatuses()).toEqual(["paid"]);
  expect(await readBookedCount()).toBe(2);
});

test("acceptance 5: the guest selector caps at the remaining capacity", async ({
  page,
  openBooking,
}) => {
  await openBooking({ capacity: 4, booked: 3 });
  await expect(getButton(page, /1 left/)).toBeVisible();
  await expect(getButton(page, "More guests")).toBeDisabled();
});

test("Pay is disabled when the selected slot sells out", async ({ page, backend, openBooking }) => {
  const { slot } = await openBooking({ capacity: 4, booked: 3 });
  await expect(getButton(page, "Pay €25.00")).toBeEnabled();

  await backend.db.doc(`slots/${slot.id}`).update({ booked: 4 });
  await expect(getText(page, "This time isn't available any more.")).toBeVisible();
  await expect(getButton(page, "Pay €25.00")).toBeDisabled();
});

test("acceptance 8: an unpaid hold expires and releases its seats", async ({
  page,
  backend,
  openBooking,
}) => {
  const { readBookedCount, readBookings, readStatuses } = await openBooking();
  await createUnpaidHold(page);
  expect(await readBookedCount()).toBe(1);

  // test/functions/bookings verifies the 10-minute duration with a fake clock.
  const [booking] = await readBookings();
  await backend.db.doc(`bookings/${booking.id}`).update({ heldUntil: new Date() });
  await expect(getText(page, "The hold ran out")).toBeVisible();
  await expect.poll(readStatuses).toEqual(["expired"]);
  expect(await readBookedCount()).toBe(0);
});

test("the countdown uses server time when the device clock is 3 hours ahead", async ({
  page,
  openBooking,
}) => {
  await page.clock.setSystemTime(Date.now() + 3 * HOUR);
  await openBooking();
  await createUnpaidHold(page);
  await expect(getText(page, /Seats held for 9:\d\d/)).toBeVisible();
});

test("acceptance 12: cancelling 48 h ahead under a 24 h rule refunds the booking", async ({
  page,
  openBooking,
}) => {
  const { readBookedCount, readStatuses } = await openBooking(
    { startsAt: Date.now() + 48 * HOUR },
    { cancelHoursBefore: 24 },
  );
  await payWithTestCard(page, "€25.00");
  await getButton(page, "Cancel booking").click();
  await expect(page.getByRole("dialog")).toContainText("€25.00 goes back to your card");
  await getButton(page, "Yes, cancel it").click();

  await expect(getExactText(page, "Refunded")).toBeVisible();
  expect(await readStatuses()).toEqual(["refunded"]);
  expect(await readBookedCount()).toBe(0);
});

test("acceptance 12: cancelling 12 h ahead under a 24 h rule is refused", async ({
  page,
  openBooking,
}) => {
  const { user, readBookings } = await openBooking(
    { startsAt: Date.now() + 12 * HOUR },
    { cancelHoursBefore: 24 },
  );
  await expect(getText(page, "Starts in under 24 h, so this can't be cancelled.")).toBeVisible();
  await payWithTestCard(page, "€25.00");

  await expect(getText(page, "This can't be cancelled any more.")).toBeVisible();
  await expect(getButton(page, "Cancel booking")).toBeHidden();
  const [booking] = await readBookings();
  await expect(callAs(user, "cancelBooking", { bookingId: booking.id })).rejects.toMatchObject({
    reason: "too-late-to-cancel",
  });
});

test("a declined card keeps the hold for a retry", async ({ page, openBooking }) => {
  const { readStatuses } = await openBooking();
  await getButton(page, "Pay €25.00").click();
  await getButton(page, "Card that is declined").click();
  await expectAccessible(page);
  await getButton(page, "Confirm €25.00").click();
  await expect(getText(page, "Your card was declined.")).toBeVisible();
  expect(await readStatuses()).toEqual(["held"]);

  await payWithTestCard(page, "€25.00");
  expect(await readStatuses()).toEqual(["paid"]);
});

test("restarting with the payment sheet open reopens the held booking", async ({
  page,
  openBooking,
}) => {
  await openBooking();
  await getButton(page, "Pay €25.00").click();
  await getButton(page, "Card that is declined").click();
  await page.goto("/");
  await expect(getText(page, "Seats held for")).toBeVisible();
});

test("a hold can be released from My bookings", async ({ page, openBooking }) => {
  const { readBookedCount, readStatuses } = await openBooking();
  await createUnpaidHold(page);
  await getButton(page, "Back").click();
  await getTab(page, "Trips").click();
  await getButton(page, /On hold/).click();
  await getButton(page, "Release seats").click();

  await expect(getText(page, "These seats were released.")).toBeVisible();
  expect(await readStatuses()).toEqual(["cancelled"]);
  expect(await readBookedCount()).toBe(0);
});

test("retrying after a lost createBooking response creates one booking", async ({
  page,
  openBooking,
  allowErrors,
}) => {
  allowErrors(OFFLINE_ERRORS);
  const { readStatuses } = await openBooking({ capacity: 1 });
  async function dropResponse(route) {
    await route.fetch();
    await route.abort("internetdisconnected");
  }
  await page.route("**/createBooking", dropResponse, { times: 1 });
  await getButton(page, "Pay €25.00").click();
  await expect(getText(page, "This needs a connection.")).toBeVisible();

  await payWithTestCard(page, "€25.00");
  expect(await readStatuses()).toEqual(["paid"]);
});

test("a price change during the request holds nothing and shows the new total", async ({
  page,
  backend,
  openBooking,
  allowErrors,
}) => {
  allowErrors(REFUSALS);
  const { experience, readStatuses } = await openBooking();
  await page.route("**/createBooking", async (route) => {
    await backend.db.doc(`experiences/${experience.id}`).update({ priceMinor: 3000 });
    await route.continue();
  });
  await getButton(page, "Pay €25.00").click();

  await expect(getText(page, "nothing was held. The total is now €30.00.")).toBeVisible();
  await expect(getButton(page, "Pay €30.00")).toBeEnabled();
  expect(await readStatuses()).toEqual([]);
});

test("a Tokyo slot is shown in Tokyo time on a device set to London", async ({
  page,
  openBooking,
}) => {
  await openBooking({ startsAt: Date.parse("2043-01-01T07:00+09:00") }, { timeZone: "Asia/Tokyo" });
  await payWithTestCard(page, "€25.00");
  await expect(getText(page, "Thu 1 Jan, 07:00")).toBeVisible();
  await expect(getText(page, "Tokyo time · 2 h")).toBeVisible();
});

test("30 concurrent HTTP callers for 10 seats get exactly 10 holds", async ({
  backend,
  createUser,
  publishExperience,
}) => {
  const experience = await publishExperience();
  const slot = await addSlot(backend, { experienceId: experience.id, capacity: 10 });
  const users = await Promise.all(Array.from({ length: 30 }, () => createUser()));

  const results = await Promise.allSettled(users.map((user) => callCreateBooking(user, slot.id)));

  const errors = results.filter(({ status }) => status === "rejected").map(({ reason }) => reason);
  expect(errors.map((error) => error.reason)).toEqual(Array(20).fill("sold-out"));
  expect(await readField(backend, `slots/${slot.id}`, "booked")).toBe(10);
});
