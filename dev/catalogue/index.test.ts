import { existsSync } from "node:fs";
import path from "node:path";

import { EXPERIENCE_CATEGORIES, LISTING_LIMITS } from "../../domain/catalogue/experience";
import { distanceKm } from "../../domain/distance";
import { SAMPLE_CITIES } from ".";
import { SCENE_NAMES } from "./types";

describe.each(SAMPLE_CITIES)("the samples of $name", (city) => {
  const { listings } = city;

  test("are at least 40, over every category", () => {
    expect(listings.length).toBeGreaterThanOrEqual(40);
    expect(new Set(listings.map(({ category }) => category))).toEqual(
      new Set(EXPERIENCE_CATEGORIES),
    );
  });

  test("each have a host, a title that fits, clock times and a place within 50 km", () => {
    for (const listing of listings) {
      expect(city.hosts[listing.host]).toBeDefined();
      expect(listing.title.length).toBeLessThanOrEqual(LISTING_LIMITS.title);
      expect(listing.startTimes.join()).toMatch(/^(([01]\d|2[0-3]):[0-5]\d,?){1,2}$/);
      expect(distanceKm(city, listing)).toBeLessThan(50);
    }
  });

  test("open the feed with ten different clips, and never repeat one in a row", () => {
    const scenes = [...listings]
      .sort((a, b) => distanceKm(city, a) - distanceKm(city, b))
      .map(({ scene }) => scene);
    expect(new Set(scenes.slice(0, 10)).size).toBe(10);
    expect(scenes.filter((scene, index) => scene === scenes[index - 1])).toEqual([]);
  });
});

describe("the whole catalogue", () => {
  const listings = SAMPLE_CITIES.flatMap((city) => city.listings);

  test("has at least 240 listings and no title twice", () => {
    expect(listings.length).toBeGreaterThanOrEqual(240);
    expect(new Set(listings.map(({ title }) => title)).size).toBe(listings.length);
  });

  test("uses every scene, and each has its clip and poster", () => {
    expect(new Set(listings.map(({ scene }) => scene))).toEqual(new Set(SCENE_NAMES));
    const files = SCENE_NAMES.flatMap((scene) => [`${scene}.mp4`, `${scene}.jpg`]);
    const missing = files.filter(
      (file) => !existsSync(path.join(__dirname, "../media/samples", file)),
    );
    expect(missing).toEqual([]);
  });
});
