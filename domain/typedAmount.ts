import { CURRENCIES, decimalsOf, formatMoneyShort, MAX_AMOUNT_MINOR } from "./money";

export type TypedAmount = { minor: number } | { problem: string };

/** Digits with no grouping, or grouped by one mark in threes (1,250,000) or the Indian way. */
const WHOLE_NUMBER = /^(\d*|[1-9]\d{0,2}([.,' ])(\d{2,3}\2)*\d{3})$/;

/** Reads an amount as people type it: `12,50`, `€ 12.5`, `1 250`, `1.250,00 EUR`. */
export function parseAmount(typed: string, currency: string): TypedAmount {
  const decimals = decimalsOf(currency);
  const unreadable = {
    problem: `Type an amount in ${currency}, such as ${amountAsTyped(1250, currency)}.`,
  };
  const text = typed
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\ufeff]/g, "")
    .replace(/([.,]) +(?=\d)/g, "$1")
    .replaceAll("’", "'");
  const [, before = "", number, after = ""] =
    /^([^\d.,]*)([\d.,' ]{0,30}\d)[.,]?(\D*)$/.exec(text) ?? [];
  if (!number || ![before, after].every((word) => namesCurrency(word, currency))) return unreadable;

  const lastMark = Math.max(number.lastIndexOf("."), number.lastIndexOf(","));
  const isWhole = WHOLE_NUMBER.test(number);
  // A single mark before exactly three digits can be a decimal or a thousands separator.
  const hasAmbiguousMark = /^[1-9]\d*[.,]\d{3}$/.test(number) && !(isWhole && decimals === 0);
  const isOwnNotation = hasAmbiguousMark && decimals === 3 && number.includes(".");
  if (hasAmbiguousMark && !isOwnNotation) {
    const asDecimal = Number(number.replace(",", "."));
    return {
      problem: `Do you mean ${number.replace(/\D/, "")} or ${asDecimal}? Type it that way.`,
    };
  }

  const hasFraction = lastMark >= 0 && (!isWhole || isOwnNotation);
  const whole = hasFraction ? number.slice(0, lastMark) : number;
  const fraction = hasFraction ? number.slice(lastMark + 1).replace(/0+$/, "") : "";
  const repeatsMark = hasFraction && whole.includes(number.charAt(lastMark));
  if (!WHOLE_NUMBER.test(whole) || /\D/.test(fraction) || repeatsMark) return unreadable;
  if (fraction.length > decimals) {
    return {
      problem: `${currency} amounts have ${decimals ? `at most ${decimals}` : "no"} decimals.`,
    };
  }

  const minor = Number(whole.replace(/\D/g, "") + fraction.padEnd(decimals, "0"));
  return minor > MAX_AMOUNT_MINOR ? { problem: "That amount is too large." } : { minor };
}

/** An amount as the starting text of a field, in a form that `parseAmount` reads back. */
export function amountAsTyped(minor: number, currency: string): string {
  const decimals = decimalsOf(currency);
  return (minor / 10 ** decimals).toFixed(minor % 10 ** decimals === 0 ? 0 : decimals);
}

/** Whether `word` is blank, or this currency's code, sign or name: `EUR`, `€`, `euros`. */
function namesCurrency(word: string, currency: string): boolean {
  const sign = formatMoneyShort(0, currency).replace(/[\d\s]/g, "");
  const name = CURRENCIES.get(currency)?.name.split(" ") ?? [];
  return [
    "",
    currency,
    sign,
    sign.replace(/[A-Z]/g, ""),
    ...name,
    ...name.map((part) => `${part}s`),
  ]
    .map((form) => form.toUpperCase())
    .includes(word.trim().toUpperCase());
}
