import { priceOf } from "./price";

const percent = (value, maxDiscountMinor?) => ({ kind: "percent", value, maxDiscountMinor });
const fixed = (value) => ({ kind: "fixed", value });

test.each([
  ["20% of 5000", 2500, 2, percent(20), 1000, 4000],
  ["25% of 1999, rounded down", 1999, 1, percent(25), 499, 1500],
  ["15% of 3490, rounded down", 3490, 1, percent(15), 523, 2967],
  ["10% once on the subtotal", 333, 3, percent(10), 99, 900],
  ["29% of 100, which floats get wrong", 100, 1, percent(29), 29, 71],
  ["a fixed amount once, not per guest", 2000, 3, fixed(500), 500, 5500],
  ["a fixed amount above the subtotal", 10000, 1, fixed(50000), 10000, 0],
  ["a percentage up to its cap", 2500, 4, percent(20, 1500), 1500, 8500],
  ["nothing without a coupon", 2500, 2, undefined, 0, 5000],
])("takes off %s", (_, priceMinor, guests, discount, discountMinor, totalMinor) => {
  expect(priceOf({ priceMinor, currency: "EUR" }, guests, discount)).toEqual({
    subtotalMinor: priceMinor * guests,
    discountMinor,
    totalMinor,
    currency: "EUR",
  });
});
