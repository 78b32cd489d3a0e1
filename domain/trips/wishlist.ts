import type { Experience } from "../catalogue/experience";
import type { Instant } from "../time";

export const WISHLIST_LIMIT = 1000;

/** What a card needs of a listing. */
export type ListingSummary = Pick<
  Experience,
  "title" | "category" | "posterKey" | "priceMinor" | "currency" | "durationMin"
>;

/**
 * users/{userId}/wishlist/{experienceId}. It keeps its own summary of the listing, to show offline
 * and after the listing is withdrawn.
 */
export interface WishlistItem extends ListingSummary {
  id: string;
  userId: string;
  experienceId: string;
  savedAt: Instant;
}

export function wishlistItemFor(
  listing: ListingSummary & { id: string },
  userId: string,
  savedAt: Instant,
): WishlistItem {
  const { id, title, category, posterKey, priceMinor, currency, durationMin } = listing;
  const summary = { title, category, posterKey, priceMinor, currency, durationMin };
  return { id, userId, experienceId: id, savedAt, ...summary };
}
