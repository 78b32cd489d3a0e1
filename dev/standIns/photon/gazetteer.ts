import type { Position } from "../../../domain/distance";
import { SAMPLE_CITIES } from "../../catalogue";
import { WORLD_CITIES } from "./cities";

export interface GazetteerEntry extends Position {
  /** Matched like the name, but never returned. */
  localName?: string;
  /** Named as in Photon's replies, where a city has no `city`. */
  properties: {
    type: "city" | "house";
    name: string;
    city?: string;
    country?: string;
    countrycode: string;
  };
}

const LANDMARKS: Record<string, [name: string, lat: number, lon: number][]> = {
  Lisbon: [
    ["Alfama", 38.7118, -9.13],
    ["Belém Tower", 38.6916, -9.216],
    ["LX Factory", 38.7034, -9.1789],
    ["Miradouro da Senhora do Monte", 38.7191, -9.1328],
    ["Praça do Comércio", 38.7076, -9.1365],
    ["Time Out Market", 38.7071, -9.1459],
  ],
  Berlin: [
    ["Brandenburg Gate", 52.5163, 13.3777],
    ["Tempelhofer Feld", 52.4736, 13.4017],
    ["Teufelsberg", 52.4975, 13.2411],
  ],
  London: [
    ["Borough Market", 51.5055, -0.091],
    ["Tower Bridge", 51.5055, -0.0754],
  ],
  Tokyo: [
    ["Golden Gai", 35.6941, 139.7047],
    ["Shibuya Crossing", 35.6595, 139.7005],
  ],
  "New York": [
    ["Brooklyn Bridge", 40.7061, -73.9969],
    ["Central Park", 40.7827, -73.9656],
  ],
  "Mexico City": [
    ["Palacio de Bellas Artes", 19.4352, -99.1412],
    ["Xochimilco", 19.2572, -99.103],
  ],
};

const countryNames = new Intl.DisplayNames("en", { type: "region" });
const inCountry = (countrycode: string) => ({ countrycode, country: countryNames.of(countrycode) });

const cities = WORLD_CITIES.map(([name, countryCode, lat, lon, localName]): GazetteerEntry => {
  return { lat, lon, localName, properties: { type: "city", name, ...inCountry(countryCode) } };
});

const spots = SAMPLE_CITIES.flatMap((city) => {
  const meetingPoints = city.listings.map(
    ({ address, lat, lon }) => [address.replace(`, ${city.name}`, ""), lat, lon] as const,
  );
  return [...(LANDMARKS[city.name] ?? []), ...meetingPoints].map(
    ([name, lat, lon]): GazetteerEntry => ({
      lat,
      lon,
      properties: { type: "house", name, city: city.name, ...inCountry(city.countryCode) },
    }),
  );
});

/** World cities, then the sample cities' landmarks and meeting points. */
export const GAZETTEER = [...cities, ...spots];
