import { z } from "zod";
import { distanceKm, type NamedPosition, type Position } from "./distance";
import { latitude, longitude } from "./fields";

export const PUBLIC_PHOTON_URL = "https://photon.komoot.io";
export const PLACE_QUERY_LIMIT = 120;

/** Photon returns a city's boundary and its centre as separate results, a few km apart. */
const SAME_PLACE_KM = 25;

export interface Place extends NamedPosition {
  /** What tells it from its namesakes: street, city, state and country, as far as they are known. */
  region: string;
}

export interface PlaceQuery {
  text: string;
  citiesOnly?: boolean;
  near?: Position;
}

/** The query string of `GET {photonUrl}/api/`. Photon answers 400 to a parameter it doesn't know. */
export function photonParams({ text, citiesOnly, near }: PlaceQuery) {
  return {
    q: text.trim().slice(0, PLACE_QUERY_LIMIT),
    limit: 5,
    ...(citiesOnly && { layer: "city" }),
    ...(near && { lat: near.lat, lon: near.lon }),
  };
}

const part = z.string().optional();

const photonFeature = z.object({
  geometry: z.object({ coordinates: z.tuple([longitude, latitude]) }),
  properties: z.object({
    name: part,
    street: part,
    housenumber: part,
    city: part,
    state: part,
    country: part,
  }),
});

const photonReply = z.object({ features: z.array(photonFeature) });

function toPlaces({ geometry, properties }: z.infer<typeof photonFeature>): Place[] {
  const [lon, lat] = geometry.coordinates;
  const { street, housenumber, city, state, country } = properties;
  const door = street && [street, housenumber].filter(Boolean).join(" ");
  const [name, ...region] = new Set(
    [properties.name, door, city ?? state, country].filter(Boolean),
  );
  return name ? [{ name, region: region.join(", "), lat, lon }] : [];
}

function isSamePlace(a: Place, b: Place): boolean {
  const country = (place: Place) => place.region.split(", ").pop();
  const sameKind = a.region === b.region || [a, b].some((place) => place.region === country(place));
  return a.name === b.name && sameKind && distanceKm(a, b) < SAME_PLACE_KM;
}

export function readPhotonReply(reply: unknown): Place[] {
  const places = photonReply.parse(reply).features.flatMap(toPlaces);
  return places.filter(
    (place, index) => places.findIndex((other) => isSamePlace(place, other)) === index,
  );
}
