import { data as iso4217 } from "currency-codes";
import { z } from "zod";

// ISO 4217 also lists metals and test codes, which it files under made-up countries named ZZ….
// Decimals come from here because `Intl` disagrees with the standard on IDR, HUF and COP.
export const CURRENCIES = new Map(
  iso4217
    .filter(({ countries }) => !countries.some((country) => /^zz/i.test(country)))
    .map(({ code, currency, digits }) => [code, { name: currency, decimals: digits }]),
);

/** Keeps price × guests × percent far inside the integers that a number holds exactly. */
export const MAX_AMOUNT_MINOR = 10_000_000_000;

export const currencyCode = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => CURRENCIES.has(code), "Use a three-letter currency code, such as EUR.");

export const amountMinor = z.int().min(0).max(MAX_AMOUNT_MINOR, "That amount is too large.");

export function decimalsOf(currency: string): number {
  const known = CURRENCIES.get(currency);
  if (!known) throw new RangeError(`Unknown currency ${currency}`);
  return known.decimals;
}

const formatters = new Map<string, Intl.NumberFormat>();

function formatWith(decimals: number, minor: number, currency: string): string {
  const key = currency + decimals;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat("en-US", {
      style: "currency",
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formatters.set(key, formatter);
  return formatter.format(minor / 10 ** decimalsOf(currency));
}

/** "€25.00", "¥8,500". */
export function formatMoney(minor: number, currency: string): string {
  return formatWith(decimalsOf(currency), minor, currency);
}

/** Drops the decimals of a whole amount: "€25", but "€25.50". */
export function formatMoneyShort(minor: number, currency: string): string {
  const decimals = decimalsOf(currency);
  return formatWith(minor % 10 ** decimals === 0 ? 0 : decimals, minor, currency);
}
