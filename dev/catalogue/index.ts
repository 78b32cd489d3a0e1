import lisbon from "./cities/lisbon.json";
import type { SampleCity } from "./types";

// JSON imports widen categories and scenes to strings; the test beside this file checks them.
export const SAMPLE_CITIES = [lisbon] as SampleCity[];
