import { useTranslation } from "react-i18next";
import type { Recommendation } from "../../../domain/mood/recommendation";
import { Bubble } from "../chat/Bubble";

export function Reply({ answer: { source, reply } }: { answer: Recommendation }) {
  const { t } = useTranslation();
  return <Bubble text={source === "model" ? reply : t(`mood.stockReplies.${source}`)} />;
}
