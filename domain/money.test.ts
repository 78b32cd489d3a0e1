import { currencyCode, decimalsOf, formatMoney, formatMoneyShort } from "./money";

test("takes decimals from ISO 4217, also where Intl disagrees", () => {
  expect(["JPY", "EUR", "IDR", "HUF", "KWD"].map(decimalsOf)).toEqual([0, 2, 2, 2, 3]);
});

test("formats minor units", () => {
  expect(formatMoney(4000, "EUR")).toBe("€40.00");
  expect(formatMoney(8500, "JPY")).toBe("¥8,500");
  expect(formatMoneyShort(2500, "EUR")).toBe("€25");
  expect(formatMoneyShort(2550, "EUR")).toBe("€25.50");
});

test("accepts currencies in any case, and no metals or test codes", () => {
  expect(currencyCode.parse(" eur ")).toBe("EUR");
  expect(["XAU", "XTS", "EURO"].filter((code) => currencyCode.safeParse(code).success)).toEqual([]);
});
