import { useTranslation } from "react-i18next";
import type { Tone } from "../../theme";
import { Badge } from "../ui";

const TONE_OF = {
  live: "good",
  scheduled: "action",
  usedUp: "caution",
  expired: "neutral",
  off: "bad",
  unused: "action",
  held: "caution",
  used: "good",
  refunded: "neutral",
  stopped: "bad",
} satisfies Record<string, Tone>;

/** The state of a campaign, a single-use code or a use. */
export type ConsoleState = keyof typeof TONE_OF;

export function StateBadge({ state }: { state: ConsoleState }) {
  const { t } = useTranslation();
  return <Badge label={t(`couponConsole.states.${state}`)} tone={TONE_OF[state]} />;
}
