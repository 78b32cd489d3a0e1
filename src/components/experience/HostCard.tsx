import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import { Avatar, Card, Text } from "../ui";

interface HostCardProps {
  experience: Experience;
}

export function HostCard({ experience }: HostCardProps) {
  const { t } = useTranslation();
  const { hostName = t("experience.someHost"), hostAvatarUrl } = experience;
  return (
    <Card className="flex-row items-center gap-3 p-4">
      <Avatar name={hostName} url={hostAvatarUrl} />
      <View className="flex-1">
        <Text variant="heading">{hostName}</Text>
      </View>
    </Card>
  );
}
