import { z } from "zod";
import { amountAsTyped, parseAmount } from "../typedAmount";
import type { Experience } from "./experience";
import { listingContent } from "./listing";

/** Digits only, so that "2 h" in a field of minutes is refused and never read as 2. */
export function typedCount(count: z.ZodNumber) {
  return z
    .string()
    .normalize("NFKC")
    .transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN))
    .pipe(count);
}

/** Reads the listing form, whose price means something only in its currency. */
export function typedListing(currency: string) {
  const { priceMinor: _, ...fields } = listingContent.shape;
  return z
    .object({
      ...fields,
      category: z.string().pipe(fields.category),
      durationMin: typedCount(fields.durationMin),
      cancelHoursBefore: typedCount(fields.cancelHoursBefore),
      price: z.string().transform((text, context) => {
        const amount = parseAmount(text, currency);
        if ("minor" in amount) return amount.minor;
        context.addIssue(amount.problem);
        return z.NEVER;
      }),
    })
    .transform(({ price, ...content }) => ({ ...content, priceMinor: price }));
}

export type TypedListing = z.input<ReturnType<typeof typedListing>>;

export const BLANK_LISTING: TypedListing = {
  title: "",
  description: "",
  category: "",
  languages: ["en"],
  durationMin: "",
  address: "",
  lat: 0,
  lon: 0,
  timeZone: "",
  price: "",
  currency: "EUR",
  cancelHoursBefore: "24",
};

export function listingAsTyped(listing: Experience): TypedListing {
  const { title, description, category, languages, address, lat, lon, timeZone, currency } =
    listing;
  return {
    ...{ title, description, category, languages, address, lat, lon, timeZone, currency },
    price: amountAsTyped(listing.priceMinor, currency),
    durationMin: String(listing.durationMin),
    cancelHoursBefore: String(listing.cancelHoursBefore),
  };
}
