import type { Mood } from "../../../domain/mood/recommendation";

export type MoodRoutes = {
  PlanTrip: { mood?: Mood } | undefined;
  /** `text` is a share to preview straight away. */
  Import: { text?: string } | undefined;
};
