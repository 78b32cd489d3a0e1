import { useState } from "react";
import type { Experience } from "../../../domain/catalogue/experience";
import { CAMPAIGN_LIMITS } from "../../../domain/couponConsole/campaign";
import { formatMoneyShort } from "../../../domain/money";
import { consoleRequests } from "../../store/couponConsole";
import { type Choice, searchChoices } from "../../utils/choices";
import { usePaged } from "../usePaged";
import { useRequest } from "../useRequest";

/** Fetches the experiences in `ids` whose status is "approved". */
export function useExperiencesById(ids: string[]) {
  const limitedIds = ids.slice(0, CAMPAIGN_LIMITS.experiences);
  const query = consoleRequests.coveredExperiences.useQuery(limitedIds);
  return useRequest(query);
}

/** Finds experiences by title, host, place or a pasted link. Those already chosen come first. */
export function useExperienceSearch(
  chosen: Experience[],
  isEligible: (experience: Experience) => boolean,
) {
  const [text, onChangeText] = useState("");
  // Kept as it was on opening, so that a row doesn't jump away from under a finger.
  const [pinned] = useState(chosen);
  const query = consoleRequests.coverableExperiences.useInfiniteQuery();
  const catalogue = usePaged(query);
  const [, linkedId] = /experience\/([\w-]+)/.exec(text) ?? [];
  const linked = useExperiencesById(linkedId ? [linkedId] : []);

  const others = catalogue.data?.filter(
    (experience) => isEligible(experience) && !pinned.some(({ id }) => id === experience.id),
  );
  const matches = linkedId
    ? {
        ...catalogue,
        ...linked,
        hasMore: false,
        data: linked.data?.filter(isEligible).map(asChoice),
      }
    : { ...catalogue, data: others && searchChoices([...pinned, ...others].map(asChoice), text) };
  return { text, onChangeText, matches };
}

function asChoice({ id, title, priceMinor, currency, hostName, address }: Experience): Choice {
  const facts = [formatMoneyShort(priceMinor, currency), hostName, address];
  return { value: id, title, detail: facts.filter(Boolean).join(" · ") };
}
