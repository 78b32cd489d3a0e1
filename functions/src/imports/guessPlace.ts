import axios from "axios";
import { warn } from "firebase-functions/logger";
import type { Position } from "../../../domain/distance";
import { photonParams, type Place, readPhotonReply } from "../../../domain/places";
import { SECOND } from "../../../domain/time";
import { nameKey, type PlaceClue, placeClues } from "./placeClues";

const MAX_LOOKUPS = 4;
const TIME_LIMIT = 5 * SECOND;

/** The likeliest place in a caption that Photon knows. One lookup at a time, as Photon throttles. */
export async function guessPlace(
  photonUrl: string,
  caption: string,
  near?: Position,
): Promise<Place | undefined> {
  const signal = AbortSignal.timeout(TIME_LIMIT);
  try {
    for (const clue of placeClues(caption).slice(0, MAX_LOOKUPS)) {
      // Without `lang`, Photon answers in the local language: "Lisboa" for Lisbon.
      const params = { ...photonParams({ text: clue.text, near }), lang: "en" };
      const reply = await axios.get<unknown>(`${photonUrl}/api/`, { params, signal });
      const place = confirm(clue, readPhotonReply(reply.data));
      if (place) return place;
    }
  } catch (error) {
    warn(`Photon couldn't confirm a place. ${String(error)}`);
  }
  return undefined;
}

/** Photon finds something for almost any words, so only a pin is trusted without the same name. */
function confirm({ kind, text }: PlaceClue, places: Place[]): Place | undefined {
  const namesake = places.find(({ name }) => nameKey(name) === nameKey(text));
  return namesake ?? (kind === "pin" ? places[0] : undefined);
}
