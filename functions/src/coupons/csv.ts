import { stringify } from "csv-stringify/sync";
import type { ManagedCampaign } from "../../../domain/couponConsole/campaign";
import type { BatchCodeSummary, CouponUse } from "../../../domain/couponConsole/report";
import { decimalsOf } from "../../../domain/money";
import { wallClock } from "../../../domain/time";

/** How to get each cell of a row, by its column's heading. */
type Columns<Row> = Record<string, (row: Row) => string | number>;

export function toCsv<Row>(columns: Columns<Row>, rows: Row[], isFirstPart: boolean): string {
  return stringify(
    rows.map((row) => Object.values(columns).map((cellOf) => cellOf(row))),
    {
      columns: Object.keys(columns),
      header: isFirstPart,
      // Without the mark, Excel reads the file in the computer's legacy encoding.
      bom: isFirstPart,
      escape_formulas: true,
      record_delimiter: "windows",
      quoted_match: /[\r\n;\t]/,
    },
  );
}

export function codeColumns(batch: ManagedCampaign, linkStart?: string): Columns<BatchCodeSummary> {
  const lastDay = wallClock(batch.validTo, batch.timeZone).day;
  return {
    Code: ({ code }) => code,
    Status: ({ state, active }) =>
      state === "unused" && !(active && batch.active) ? "stopped" : state,
    "Last day": () => lastDay,
    ...(linkStart && { Link: ({ code }) => linkStart + code }),
  };
}

/** Per currency, the last three columns add up to the campaign's report. No traveller is named. */
export function usesColumns({ timeZone, batch }: ManagedCampaign): Columns<CouponUse> {
  const amount =
    (field: keyof CouponUse & `${string}Minor`, countedWhen?: CouponUse["state"]) =>
    (use: CouponUse) => {
      const minor = !countedWhen || use.state === countedWhen ? use[field] : 0;
      const decimals = decimalsOf(use.currency);
      return (minor / 10 ** decimals).toFixed(decimals);
    };
  return {
    [`Time (${timeZone})`]: ({ at }) => {
      const { day, time } = wallClock(at, timeZone);
      return `${day} ${time}`;
    },
    Code: ({ code }) => (batch ? code : keptAsText(code)),
    Status: ({ state }) => state,
    Booking: ({ reference }) => keptAsText(reference),
    Experience: ({ title }) => keptAsText(title),
    Guests: ({ guests }) => guests,
    Currency: ({ currency }) => currency,
    Subtotal: amount("subtotalMinor"),
    Sales: amount("totalMinor", "used"),
    Discounts: amount("discountMinor", "used"),
    Refunded: amount("totalMinor", "refunded"),
  };
}

/** The only words in a number, date or time: 1E5, 9PM, MAR25. */
const WORD_OF_A_VALUE =
  /^([etz]|[ap]m?|jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)$/i;

/** Puts the apostrophe that marks text before anything a spreadsheet would turn into a value. */
export function keptAsText(text: string): string {
  const words = text.match(/\p{L}+/gu) ?? [];
  const looksNumeric = /\p{N}/u.test(text) && words.every((word) => WORD_OF_A_VALUE.test(word));
  return looksNumeric || /^(true|false)$/i.test(text) ? `'${text}` : text;
}
