import { DAY } from "../../domain/time";
import { addCoupon, addSlot } from "../support/records";
import {
  expect,
  expectAccessible,
  getButton,
  getField,
  getTab,
  getText,
  REFUSALS,
  signIn,
  signUpInLisbon,
} from "./support";
import { applyCoupon, callCreateBooking, payWithTestCard, test } from "./support/checkout";

const BELOW_MINIMUM_MESSAGE = "Add €5.00 more to use this coupon";

test("acceptance 6: a 20% coupon takes 1000 off a subtotal of 5000", async ({
  page,
  backend,
  openBooking,
}) => {
  const { code } = await addCoupon(backend, { kind: "percent", value: 20 });
  const { readBookings } = await openBooking({}, { priceMinor: 5000 });
  await applyCoupon(page, code);
  await expect(getText(page, "−€10.00")).toBeVisible();
  await expectAccessible(page);

  await payWithTestCard(page, "€40.00");
  expect(await readBookings()).toMatchObject([
    { discountMinor: 1000, totalMinor: 4000, couponCode: code },
  ]);
});

test("acceptance 7: an expired coupon shows its error and leaves the total unchanged", async ({
  page,
  backend,
  openBooking,
  allowErrors,
}) => {
  allowErrors(REFUSALS);
  const { code } = await addCoupon(backend, {
    validFrom: Date.now() - 2 * DAY,
    validTo: Date.now() - DAY,
  });
  await openBooking();
  await applyCoupon(page, code);
  await expect(page.getByRole("alert")).toHaveText("Coupon expired");
  await expect(getButton(page, "Pay €25.00")).toBeEnabled();
});

test("My bookings shows the code and the discount", async ({ page, backend, openBooking }) => {
  const { code } = await addCoupon(backend);
  await openBooking();
  await applyCoupon(page, code);
  await payWithTestCard(page, "€20.00");
  await getButton(page, "Back").click();
  await getTab(page, "Trips").click();
  await expect(getText(page, `${code} saved you €5.00`)).toBeVisible();
});

test("a code below its minimum applies once another guest meets it", async ({
  page,
  backend,
  openBooking,
}) => {
  const { code } = await addCoupon(backend, { currency: "EUR", minSubtotalMinor: 3000 });
  await openBooking();
  await applyCoupon(page, code);
  await expect(getText(page, BELOW_MINIMUM_MESSAGE)).toBeVisible();
  await getButton(page, "More guests").click();
  await expect(getButton(page, "Pay €40.00")).toBeEnabled();
});

test("a late validateCoupon response does not overwrite a newer price", async ({
  page,
  backend,
  openBooking,
}) => {
  const { code } = await addCoupon(backend, { currency: "EUR", minSubtotalMinor: 3000 });
  await openBooking();
  await applyCoupon(page, code);
  await expect(getText(page, BELOW_MINIMUM_MESSAGE)).toBeVisible();

  const pendingRoutes = [];
  await page.route("**/validateCoupon", (route) => pendingRoutes.push(route));
  await getButton(page, "More guests").click();
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await getButton(page, "Fewer guests").click();
  await Promise.all([page.waitForResponse("**/validateCoupon"), pendingRoutes[0].continue()]);

  await expect(getText(page, BELOW_MINIMUM_MESSAGE)).toBeVisible();
  await expect(getButton(page, "Pay €25.00")).toBeEnabled();
});

test("Pay applies a typed code instead of charging the full price", async ({
  page,
  backend,
  openBooking,
}) => {
  const { code } = await addCoupon(backend);
  const { readStatuses } = await openBooking();
  await getButton(page, "Add a coupon").click();
  await getField(page, "Coupon code").fill(code);
  await getButton(page, "Pay €25.00").click();
  await expect(getButton(page, "Pay €20.00")).toBeEnabled();
  expect(await readStatuses()).toEqual([]);
});

test("a zero total books without the payment sheet", async ({ page, backend, openBooking }) => {
  const { code } = await addCoupon(backend, { value: 100 });
  const { readStatuses } = await openBooking();
  await applyCoupon(page, code);
  await getButton(page, "Book for free").click();
  await expect(getText(page, "You're going!")).toBeVisible();
  expect(await readStatuses()).toEqual(["paid"]);
});

test("a code reserved by the user's other hold applies after releasing that hold", async ({
  page,
  backend,
  openBooking,
  allowErrors,
}) => {
  allowErrors(REFUSALS);
  const { code } = await addCoupon(backend);
  const { user, experience } = await openBooking();
  const otherSlot = await addSlot(backend, {
    experienceId: experience.id,
    startsAt: Date.now() + 9 * DAY,
  });
  await callCreateBooking(user, otherSlot.id, { couponCode: code, expectedTotalMinor: 2000 });

  await applyCoupon(page, code);
  await expect(getButton(page, "Resume that booking")).toBeVisible();
  await getButton(page, "Release it").click();
  await expect(getButton(page, "Pay €20.00")).toBeEnabled();
});

test("a deep link's code survives a restart and sign-up", async ({ page, backend }) => {
  const { code } = await addCoupon(backend, { value: 10 });
  await page.goto(`/feed?coupon=${code.toLowerCase()}`);
  await getButton(page, "Create an account").click();
  await page.goto("/");
  await signUpInLisbon(page);
  await expect(getText(page, `10% off with ${code}`)).toBeVisible();
});

test.describe("with a 10% code from a deep link", () => {
  test.beforeEach(async ({ page, backend, createUser, publishExperience }) => {
    const { code } = await addCoupon(backend, { value: 10 });
    const experience = await publishExperience();
    await addSlot(backend, { experienceId: experience.id });
    await signIn(page, await createUser(), `/feed?coupon=${code}`);
    await expect(getText(page, "€22.50")).toBeVisible();
  });

  test("Booking opens with the code applied", async ({ page }) => {
    await getButton(page, "Book").click();
    await expect(getButton(page, "Pay €22.50")).toBeEnabled();
  });

  test("dismissing the code restores the full price", async ({ page }) => {
    await getButton(page, "Dismiss coupon").click();
    await expect(getText(page, "€22.50")).toBeHidden();
  });
});
