import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gradient, Icon, Text } from "../ui";

export function Greeting() {
  const { t } = useTranslation();
  return (
    <View className="gap-2 overflow-hidden rounded-card bg-dusk p-5">
      <Gradient name="violet" />
      <View className="mb-1 h-12 w-12 items-center justify-center rounded-full bg-highlight">
        <Icon name="zap" size={22} />
      </View>
      <Text variant="title" color="card">
        {t("mood.chat.headline")}
      </Text>
      <Text color="card">{t("mood.chat.invitation")}</Text>
    </View>
  );
}
