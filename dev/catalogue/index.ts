import berlin from "./cities/berlin.json";
import lisbon from "./cities/lisbon.json";
import london from "./cities/london.json";
import mexicoCity from "./cities/mexicoCity.json";
import newYork from "./cities/newYork.json";
import tokyo from "./cities/tokyo.json";
import type { SampleCity } from "./types";

// JSON imports widen categories and scenes to strings; the test beside this file checks them.
export const SAMPLE_CITIES = [lisbon, berlin, london, tokyo, newYork, mexicoCity] as SampleCity[];
