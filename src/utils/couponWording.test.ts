import { describeConditions, describeCouponRefusal, describeDiscount } from "./couponWording";

const plain = {
  kind: "percent",
  value: 20,
  minSubtotalMinor: 0,
  perUserLimit: 1,
  lastDay: "2027-01-31",
  timeZone: "Europe/Lisbon",
};

test("words a discount", () => {
  expect(describeDiscount(plain)).toBe("20% off");
  expect(describeDiscount({ kind: "fixed", value: 1000, currency: "JPY" })).toBe("¥1,000 off");
});

test("words every condition", () => {
  const terms = {
    ...plain,
    currency: "EUR",
    minSubtotalMinor: 3000,
    maxDiscountMinor: 1500,
    categories: ["nocturism"],
  };
  expect(describeConditions(terms)).toBe(
    "Up to €15 on Nocturism bookings of €30 or more. Once per person. Through 31 Jan 2027, Lisbon time.",
  );
});

test.each([
  [
    "coupon-not-started",
    { validFrom: Date.parse("2027-02-28T15:00Z"), timeZone: "Asia/Tokyo" },
    "Coupon starts on Mon 1 Mar, Tokyo time",
  ],
  [
    "coupon-below-minimum",
    { missingMinor: 500, currency: "EUR" },
    "Add €5.00 more to use this coupon",
  ],
  ["coupon-wrong-currency", { currency: "USD" }, "Coupon is for bookings in USD"],
  ["coupon-not-applicable", { categories: ["food"] }, "Coupon is for Food experiences"],
])("gives %s the fact that helps", (reason, facts, sentence) => {
  expect(describeCouponRefusal({ reason, facts, message: "" })).toBe(sentence);
});
