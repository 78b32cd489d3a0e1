import { Router } from "express";
import { z } from "zod";
import { distanceKm } from "../../../domain/distance";
import { latitude, longitude } from "../../../domain/fields";
import { foldedWords } from "../../../domain/words";
import { GAZETTEER, type GazetteerEntry } from "./gazetteer";

const layer = z.enum("house street locality district city county state country other".split(" "));

// Strict, because Photon refuses a parameter that it doesn't know.
const searchQuery = z.strictObject({
  q: z.string().trim().min(1),
  limit: z.coerce.number().int().min(1).default(15),
  lang: z.enum(["default", "de", "en", "fr"]).optional(),
  layer: z.union([layer.transform((one) => [one]), z.array(layer)]).optional(),
  lat: z.coerce.number().pipe(latitude).optional(),
  lon: z.coerce.number().pipe(longitude).optional(),
});

const wordsIn = (...texts: (string | undefined)[]) => foldedWords(texts.join(" "));

/** Every typed word starts a word of the place, and at least one is in its own name. */
function matches(typed: string[], { localName, properties }: GazetteerEntry): boolean {
  const startsOneOf = (words: string[]) => (start: string) =>
    words.some((word) => word.startsWith(start));
  const name = wordsIn(properties.name, localName);
  const region = wordsIn(properties.city, properties.country);
  return typed.some(startsOneOf(name)) && typed.every(startsOneOf([...name, ...region]));
}

function search({ q, limit, layer, lat, lon }: z.infer<typeof searchQuery>): GazetteerEntry[] {
  const typed = wordsIn(q);
  const found = GAZETTEER.filter(
    (entry) => (layer?.includes(entry.properties.type) ?? true) && matches(typed, entry),
  );
  if (lat !== undefined && lon !== undefined) {
    found.sort((a, b) => distanceKm({ lat, lon }, a) - distanceKm({ lat, lon }, b));
  }
  return found.slice(0, limit);
}

/** Photon's search endpoint, over a small gazetteer. */
export function photonRouter(): Router {
  return Router().get("/api", (request, response) => {
    const query = searchQuery.safeParse(request.query);
    if (!query.success) return response.status(400).json({ message: z.prettifyError(query.error) });

    const features = search(query.data).map(({ lat, lon, properties }) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [lon, lat] },
      properties,
    }));
    return response.json({ type: "FeatureCollection", features });
  });
}
