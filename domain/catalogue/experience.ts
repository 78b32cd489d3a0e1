import type { Instant } from "../time";

export const EXPERIENCE_CATEGORIES = [
  "nocturism",
  "wellness",
  "underground",
  "food",
  "outdoors",
  "arts",
  "other",
] as const;

export type Category = (typeof EXPERIENCE_CATEGORIES)[number];
export type ExperienceStatus = "draft" | "pending" | "approved" | "rejected" | "archived";

/** Repeated in firestore.rules, which can't import them; a rules test keeps the two equal. */
export const LISTING_LIMITS = {
  title: 80,
  description: 2000,
  address: 200,
  languages: 10,
  durationMin: 10_080,
  cancelHoursBefore: 720,
} as const;

/** experiences/{id} */
export interface Experience {
  id: string;
  hostId: string;
  title: string;
  description: string;
  category: Category;
  priceMinor: number;
  currency: string;
  durationMin: number;
  address: string;
  lat: number;
  lon: number;
  timeZone: string;
  /** ISO 639-1 codes. */
  languages: string[];
  cancelHoursBefore: number;
  status: ExperienceStatus;
  /** The video that the listing shows; null on a draft that has none yet. */
  videoId: string | null;
  /** Rises by one with each of the host's writes, so that a review names the version it saw. */
  revision: number;
  createdAt: Instant;

  // Only the server writes the rest.
  rejectReason?: string;
  tags?: string[];
  /** Set by the first approval. From then on the category is the curators'. */
  approvedAt?: Instant;
  paidBookings?: number;
  // Copies that let the feed draw an item from this document alone.
  videoKey?: string;
  posterKey?: string;
  hostName?: string;
  hostAvatarUrl?: string;
}
