import { useState } from "react";
import type { Experience } from "../../../domain/catalogue/experience";
import { CAMPAIGN_LIMITS } from "../../../domain/couponConsole/campaign";
import { formatMoneyShort } from "../../../domain/money";
import { consoleRequests } from "../../store/couponConsole";
import { type Choice, searchChoices } from "../../utils/choices";
import { usePaged } from "../usePaged";

/** Those of the ids that are still listed. Until they have loaded, there are none. */
export function useExperiencesById(ids: string[]): Experience[] {
  const { data = [] } = consoleRequests.coveredExperiences.useQuery(
    ids.slice(0, CAMPAIGN_LIMITS.experiences),
  );
  return data.filter(({ id }) => ids.includes(id));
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
  const data = linkedId
    ? linked.filter(isEligible).map(asChoice)
    : others && searchChoices([...pinned, ...others].map(asChoice), text);
  return { text, onChangeText, matches: { ...catalogue, data } };
}

function asChoice({ id, title, priceMinor, currency, hostName, address }: Experience): Choice {
  const facts = [formatMoneyShort(priceMinor, currency), hostName, address];
  return { value: id, title, detail: facts.filter(Boolean).join(" · ") };
}
