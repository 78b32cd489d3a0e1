import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";
import { PROMPT_LIMIT, type Wish } from "../../../domain/mood/recommendation";
import { ExperienceList } from "../../components/cards/ExperienceList";
import { Composer } from "../../components/chat/Composer";
import { ExchangeBubbles } from "../../components/mood/ExchangeBubbles";
import { Greeting } from "../../components/mood/Greeting";
import { MoodChips } from "../../components/mood/MoodChips";
import { Button, Card, ChipRow, FactRow, Notice, Screen } from "../../components/ui";
import { useMoodChat } from "../../hooks/mood/useMoodChat";
import { DestinationRow } from "./DestinationRow";

export function MoodScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { earlier, latest, ask } = useMoodChat();
  const [text, setText] = useState("");

  // The view follows the latest question, not the end, so that cards never push the reply away.
  const transcript = useRef<ScrollView>(null);
  const latestTop = useRef(0);
  function showLatest(top = latestTop.current) {
    latestTop.current = top;
    transcript.current?.scrollTo({ y: top });
  }

  function send(wish: Wish) {
    Keyboard.dismiss();
    if (wish.prompt) setText("");
    void ask(wish);
  }

  return (
    <Screen
      isTab
      title={t("common.tabs.Mood")}
      actions={
        <Button
          isCompact
          variant="tint"
          icon="calendar"
          label={t("mood.plan.title")}
          onPress={() => navigation.navigate("PlanTrip", { mood: latest?.wish.mood })}
        />
      }
    >
      <ScrollView
        ref={transcript}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-4 pb-4 pt-2"
        onContentSizeChange={() => showLatest()}
      >
        <Greeting />
        <Card>
          <DestinationRow />
          <FactRow
            icon="link"
            title={t("imports.title")}
            detail={t("imports.pitch")}
            onPress={() => navigation.navigate("Import")}
          />
        </Card>
        {earlier.map((exchange) => (
          <ExchangeBubbles key={exchange.id} exchange={exchange} />
        ))}
        {latest && (
          <View
            key={latest.id}
            className="gap-3"
            onLayout={({ nativeEvent }) => showLatest(nativeEvent.layout.y)}
          >
            <ExchangeBubbles exchange={latest} />
            <Notice message={latest.failure?.message}>
              <Button
                isCompact
                variant="outline"
                label={t("common.retry")}
                onPress={() => ask(latest.wish)}
              />
            </Notice>
            <ExperienceList
              experiences={latest.answer?.cards ?? []}
              onOpen={(experienceId) => navigation.navigate("Experience", { experienceId })}
            />
          </View>
        )}
      </ScrollView>
      <View className="gap-2 border-t border-line bg-card px-4 py-3">
        <ChipRow>
          <MoodChips selected={latest?.wish.mood} onPick={(mood) => send({ mood })} />
        </ChipRow>
        <Composer
          label={t("mood.chat.composer")}
          limit={PROMPT_LIMIT}
          text={text}
          onChangeText={setText}
          onSend={(prompt) => send({ prompt })}
        />
      </View>
    </Screen>
  );
}
