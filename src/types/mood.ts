import type { Experience } from "../../domain/catalogue/experience";
import type { Recommendation, Wish } from "../../domain/mood/recommendation";
import type { Day } from "../../domain/time";
import type { Failure } from "./remote";

/** An answer together with the experiences that it recommends. */
export type WithCards<Advice extends Recommendation> = Advice & { cards: Experience[] };

/** One question to Bored AI. With neither `answer` nor `failure`, the reply is still coming. */
export interface Exchange {
  id: number;
  wish: Wish;
  wordsSoFar: string;
  answer?: WithCards<Recommendation>;
  failure?: Failure;
}

export interface DraftDay {
  date: Day;
  /** `time` is on the venue's clock, which `zone` names. */
  stops: { experience: Experience; time: string; zone: string }[];
}
