import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Exchange } from "../../types/mood";
import { Bubble } from "../chat/Bubble";
import { Reply } from "./Reply";

/** The traveller's question, and as much of the reply as has come. */
export function ExchangeBubbles({ exchange }: { exchange: Exchange }) {
  const { t } = useTranslation();
  const { wish, wordsSoFar, answer, failure } = exchange;
  return (
    <View className="gap-3">
      <Bubble isOwn text={wish.mood ? t(`mood.moods.${wish.mood}`) : (wish.prompt ?? "")} />
      {!failure && (
        <View aria-live="polite" aria-busy={!answer}>
          {answer ? (
            <Reply answer={answer} />
          ) : (
            <Bubble text={wordsSoFar || t("mood.chat.thinking")} />
          )}
        </View>
      )}
    </View>
  );
}
