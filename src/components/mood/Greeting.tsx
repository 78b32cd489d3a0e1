import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge, Gradient, Icon, Text } from "../ui";

/** Opens the conversation, and says where Bored AI is looking. */
export function Greeting({ place }: { place: string }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 overflow-hidden rounded-card bg-dusk p-5">
      <Gradient name="violet" />
      <View className="flex-row flex-wrap items-center justify-between gap-2 pb-1">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-highlight">
          <Icon name="zap" size={22} />
        </View>
        <Badge tone="glass" icon="map-pin" label={place} />
      </View>
      <Text variant="title" color="card">
        {t("mood.chat.headline")}
      </Text>
      <Text color="card">{t("mood.chat.invitation")}</Text>
    </View>
  );
}
