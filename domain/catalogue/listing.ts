import { z } from "zod";
import { contract } from "../contract";
import { latitude, longitude, requiredText, timeZoneName, wholeNumber } from "../fields";
import { amountMinor, currencyCode } from "../money";
import {
  type Experience,
  EXPERIENCE_CATEGORIES,
  type ExperienceStatus,
  LISTING_LIMITS as LIMITS,
} from "./experience";

export const category = z.enum(EXPERIENCE_CATEGORIES, "Choose a category.");

/** What a host says about an experience. The form and the curator's approval both check it. */
export const listingContent = z.object({
  title: requiredText(LIMITS.title, "Give it a title."),
  description: requiredText(LIMITS.description, "Say what guests will do."),
  category,
  priceMinor: amountMinor,
  currency: currencyCode,
  durationMin: wholeNumber(1, LIMITS.durationMin),
  address: requiredText(LIMITS.address, "Choose where guests meet you."),
  lat: latitude,
  lon: longitude,
  timeZone: z.string().min(1, "Choose the meeting point's time zone.").pipe(timeZoneName),
  languages: z
    .array(z.string().regex(/^[a-z]{2}$/))
    .min(1, "Choose at least one language.")
    .max(LIMITS.languages, `Choose at most ${LIMITS.languages} languages.`),
  cancelHoursBefore: wholeNumber(0, LIMITS.cancelHoursBefore),
});

export type ListingContent = z.infer<typeof listingContent>;

export type ListingEdit = Partial<ListingContent & Pick<Experience, "videoId">>;

/** Leaves out the category once it is the curators'. */
export function editOf(listing: Experience, { category, ...rest }: ListingContent): ListingEdit {
  return listing.approvedAt ? rest : { ...rest, category };
}

/** An approval doesn't outlive a change to one of these. firestore.rules enforces it. */
const REVIEWED_FIELDS = ["title", "videoId", "currency", "timeZone"] as const;

export function losesApproval(listing: Experience, edit: ListingEdit): boolean {
  const edited = { ...listing, ...edit };
  return (
    listing.status === "approved" &&
    REVIEWED_FIELDS.some((field) => edited[field] !== listing[field])
  );
}

export function canBeSubmitted(status: ExperienceStatus): boolean {
  return status !== "pending" && status !== "approved";
}

/** A guess from the map, which can be wrong near a border. */
export const proposeTimeZone = contract(
  "proposeTimeZone",
  z.object({ lat: latitude, lon: longitude }),
).gives<{ timeZone: string }>();
