import * as fc from "fast-check";
import { formatMoney, MAX_AMOUNT_MINOR } from "./money";
import { amountAsTyped, parseAmount } from "./typedAmount";

test.each([
  ["12,50", "EUR", 1250],
  ["12.50", "EUR", 1250],
  ["12, 50", "EUR", 1250],
  ["€ 12.5", "EUR", 1250],
  [" 12,5 € ", "EUR", 1250],
  ["12 euros", "EUR", 1200],
  ["eur 12.", "EUR", 1200],
  [",5", "EUR", 50],
  ["１２．５", "EUR", 1250],
  ["1 250", "EUR", 125000],
  ["1.250,50", "EUR", 125050],
  ["1,250.50", "EUR", 125050],
  ["1’250.50", "CHF", 125050],
  ["1,25,000", "INR", 12500000],
  ["1.250.000", "IDR", 125000000],
  ["$450", "MXN", 45000],
  ["¥8,500", "JPY", 8500],
  ["8500.00", "JPY", 8500],
  ["1.250", "KWD", 1250],
  ["0", "EUR", 0],
])("reads %j in %s as %d", (typed, currency, minor) => {
  expect(parseAmount(typed, currency)).toEqual({ minor });
});

test.each([
  ["1,250", "EUR", "Do you mean 1250 or 1.25?"],
  ["1.250", "EUR", "Do you mean 1250 or 1.25?"],
  ["1, 250", "EUR", "Do you mean 1250 or 1.25?"],
  ["1000,000", "JPY", "Do you mean 1000000 or 1000?"],
  ["1000.000", "IDR", "Do you mean 1000000 or 1000?"],
  ["12.5", "JPY", "JPY amounts have no decimals"],
  ["0.125", "EUR", "at most 2 decimals"],
  ["$12", "EUR", "Type an amount in EUR"],
  ["-5", "EUR", "Type an amount"],
  ["12k", "EUR", "Type an amount"],
  ["1e3", "EUR", "Type an amount"],
  ["12 50", "EUR", "Type an amount"],
  ["1.250.50", "EUR", "Type an amount"],
  ["", "EUR", "Type an amount"],
  ["999999999999", "EUR", "too large"],
])("explains what is wrong with %j in %s", (typed, currency, problem) => {
  expect(parseAmount(typed, currency)).toEqual({ problem: expect.stringContaining(problem) });
});

test("reads back every amount that the app writes", () => {
  const amounts = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });
  const currencies = fc.constantFrom("EUR", "JPY", "KWD", "IDR", "MXN");
  fc.assert(
    fc.property(amounts, currencies, (minor, currency) => {
      expect(parseAmount(amountAsTyped(minor, currency), currency)).toEqual({ minor });
      expect(parseAmount(formatMoney(minor, currency), currency)).toEqual({ minor });
    }),
    { seed: 7, numRuns: 300 },
  );
});
