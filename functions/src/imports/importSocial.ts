import * as contracts from "../../../domain/imports/socialImport";
import { Refusal } from "../../../domain/refusal";
import { MINUTE } from "../../../domain/time";
import { findNearbyEntries } from "../feed/nearbyEntries";
import { readShortlist } from "../feed/shortlist";
import { endpoint } from "../platform/endpoint";
import { type RateLimit, spend } from "../platform/rateLimit";
import { addToHistory } from "../platform/userHistory";
import { fetchPost } from "./fetchPost";
import { guessPlace } from "./guessPlace";
import { findSocialLink } from "./links";
import { rankMatches } from "./rankMatches";

export const IMPORT_LIMIT: RateLimit = {
  name: "imports",
  most: 40,
  per: 10 * MINUTE,
  message: "That's a lot of imports.",
};

/** Each correction of an import's place asks for its matches again. */
const MATCH_LIMIT: RateLimit = { ...IMPORT_LIMIT, name: "importMatches", most: 120 };

export const importSocial = endpoint(
  contracts.importSocial,
  {},
  async (backend, { caller, input: { url, lat, lon } }) => {
    const link = findSocialLink(url);
    if (!link) throw new Refusal("unsupported-link");
    await spend(backend, caller.id, IMPORT_LIMIT);

    const post = await fetchPost(backend.socialTransport, link);
    const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
    const place = await guessPlace(backend.photonUrl, post.caption ?? "", near);
    await addToHistory<contracts.SocialImport>(backend, caller.id, "imports", {
      ...post,
      guessedPlace: place?.name,
    });
    return place ? { ...post, guessedPlace: place.name, place } : post;
  },
);

export const matchImport = endpoint(
  contracts.matchImport,
  {},
  async (backend, { caller, input }) => {
    await spend(backend, caller.id, MATCH_LIMIT);
    const candidates = await readShortlist(backend, await findNearbyEntries(backend, input));
    return { experienceIds: rankMatches(candidates, input) };
  },
);
