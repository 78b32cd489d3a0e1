import type { Category } from "../../domain/catalogue/experience";

/** Each names a clip and its poster: dev/media/samples/<scene>.mp4 and .jpg. */
export const SCENE_NAMES = [
  "arcade",
  "bath",
  "cinema",
  "cycling",
  "forest",
  "jazz",
  "kayak",
  "market",
  "mural",
  "neon",
  "pottery",
  "rave",
  "stall",
  "stars",
  "supper",
  "swim",
  "tunnel",
  "yoga",
] as const;

export type SceneName = (typeof SCENE_NAMES)[number];

export interface SampleListing {
  title: string;
  description: string;
  category: Category;
  tags: string[];
  priceMinor: number;
  durationMin: number;
  address: string;
  lat: number;
  lon: number;
  /** An index into the city's hosts. */
  host: number;
  scene: SceneName;
  /** "HH:mm" on the city's clock. */
  startTimes: string[];
  cancelHoursBefore: number;
}

export interface SampleCity {
  name: string;
  state?: string;
  country: string;
  countryCode: string;
  lat: number;
  lon: number;
  timeZone: string;
  currency: string;
  /** ISO 639-1 codes. */
  languages: string[];
  hosts: { name: string; bio: string }[];
  listings: SampleListing[];
}
