import { randomUUID } from "node:crypto";
import { shiftDay, wallClock } from "../../domain/time";
import { experienceStop } from "../../domain/trips/stops";
import { randomCode } from "../../functions/src/platform/randomCode";
import { addSlot } from "../support/records";
import { addMessages, addThread } from "../support/threads";
import { addPlan, addSaves } from "../support/trips";
import { callAs, expect, expectAccessible, getButton, getTab, signIn, test } from "./support";
import { callCreateBooking, confirmPayment } from "./support/checkout";

const LONGEST_TITLE =
  "Moonlit lantern kayak under the old suspension bridge, with hot cocoa afterwards";

test.use({ viewport: { width: 320, height: 568 } });

/** Returns the visible text that extends past the viewport, outside horizontal scroll views. */
function findOverflowingText(page) {
  return page.locator("[dir=auto]:visible").evaluateAll((elements) => {
    const isInScrollView = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === "auto" || isInScrollView(element.parentElement));
    return elements
      .filter(
        (element) => element.getBoundingClientRect().right > innerWidth && !isInScrollView(element),
      )
      .map((element) => element.textContent);
  });
}

async function checkScreens(page, paths) {
  for (const path of paths) {
    await test.step(path, async () => {
      await page.goto(path);
      await expect(
        page.locator("[role=button], [role=tab]").filter({ visible: true }).first(),
      ).toBeVisible();
      await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
      await expectAccessible(page);
      expect(await findOverflowingText(page)).toEqual([]);
    });
  }
}

test("the sign-in screens are accessible and fit 320 px", async ({ page }) => {
  await checkScreens(page, ["/welcome", "/sign-in", "/create-account", "/reset-password"]);
});

test("the traveller's screens are accessible and fit 320 px", async ({
  page,
  request,
  backend,
  user,
  publishExperience,
}) => {
  const experience = await publishExperience({ title: LONGEST_TITLE });
  const slot = await addSlot(backend, { experienceId: experience.id });
  const hold = await callCreateBooking(user, slot.id);
  await confirmPayment(request, hold);
  await addSaves(backend, user, [experience]);
  const itinerary = await addPlan(backend, user, [[experienceStop(experience), "Flea market"], []]);
  const thread = await addThread(backend, experience, user);
  await addMessages(backend, thread, [
    {
      senderId: experience.hostId,
      text: `https://maps.example/${"x".repeat(80)}`,
      sentAt: backend.now(),
    },
  ]);

  await signIn(page, user);
  await checkScreens(page, [
    "/feed",
    `/experience/${experience.id}`,
    `/experience/${experience.id}/book`,
    `/ticket/${hold.bookingId}`,
    `/hosts/${experience.hostId}`,
    "/bored",
    "/plan-trip",
    "/import",
    "/trips/bookings",
    "/trips/itineraries",
    "/trips/wishlist",
    `/itineraries/${itinerary.id}`,
    "/messages",
    `/messages/${experience.id}`,
    "/profile",
    "/delete-account",
  ]);
});

test("the host's screens are accessible and fit 320 px", async ({
  page,
  request,
  backend,
  user,
  publishExperience,
}) => {
  const { id, host } = await publishExperience({ title: LONGEST_TITLE });
  const slot = await addSlot(backend, { experienceId: id });
  await confirmPayment(request, await callCreateBooking(user, slot.id));

  await signIn(page, host);
  await checkScreens(page, [
    "/profile",
    "/studio",
    "/studio/profile",
    "/studio/edit",
    `/studio/edit/${id}`,
    `/studio/listings/${id}`,
    `/studio/dates/${slot.id}`,
  ]);
});

test("the curator's screens are accessible and fit 320 px", async ({
  page,
  request,
  backend,
  user,
  createUser,
  publishExperience,
}) => {
  const curator = await createUser({ role: "curator" });
  const pendingListing = await publishExperience({ title: LONGEST_TITLE, status: "pending" });
  const today = wallClock(backend.now(), "UTC").day;
  const terms = {
    kind: "percent",
    value: 20,
    firstDay: today,
    lastDay: shiftDay(today, 30),
    timeZone: "UTC",
  };
  const { code } = await callAs(curator, "createCoupon", {
    ...terms,
    code: randomCode(32),
    maxUses: 100,
    perUserLimit: 1,
  });
  const batch = await callAs(curator, "createCouponBatch", {
    ...terms,
    requestId: randomUUID(),
    prefix: "PARTNER",
    size: 5,
  });
  await callAs(curator, "issueBatchCodes", batch);
  const slot = await addSlot(backend, {
    experienceId: (await publishExperience({ title: LONGEST_TITLE })).id,
  });
  await confirmPayment(
    request,
    await callCreateBooking(user, slot.id, { couponCode: code, expectedTotalMinor: 2000 }),
  );

  await signIn(page, curator);
  await checkScreens(page, [
    "/review",
    `/review/${pendingListing.id}`,
    "/curator/coupons",
    "/curator/new-coupon",
    `/curator/coupons/${code}`,
    `/curator/coupons/${code}/edit`,
    `/curator/coupons/${code}/uses`,
    `/curator/coupons/${batch.code}`,
    `/curator/coupons/${batch.code}/codes`,
  ]);
});

test("a render error is contained to its screen", async ({
  page,
  backend,
  user,
  publishExperience,
  allowErrors,
}) => {
  allowErrors(/TypeError/);
  const { id } = await publishExperience({ category: "not-a-category" });
  await signIn(page, user);
  await expect(getButton(page, "Try again")).toBeVisible();
  // Other tests list the whole catalogue, so the invalid listing must not outlive this one.
  await backend.db.doc(`experiences/${id}`).delete();
  await getTab(page, "Profile").click();
  await expect(getButton(page, "Sign out")).toBeVisible();
});
