import axios from "axios";
import { photonParams, type Place, type PlaceQuery, readPhotonReply } from "../../domain/places";
import { Refusal } from "../../domain/refusal";
import { SECOND } from "../../domain/time";
import { i18n } from "../i18n";

export async function findPlaces(
  photonUrl: string,
  query: PlaceQuery,
  signal: AbortSignal,
): Promise<Place[]> {
  const reply = await axios
    .get<unknown>(`${photonUrl}/api/`, { params: photonParams(query), timeout: 8 * SECOND, signal })
    .catch(() => {
      throw new Refusal("unavailable", i18n.t("common.places.failed"));
    });
  return readPhotonReply(reply.data);
}
