import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { HostProfile } from "../../../domain/accounts/hostProfile";
import type { Experience } from "../../../domain/catalogue/experience";
import { Avatar, Badge, Card, Icon, Text } from "../ui";

interface HostCardProps {
  experience: Experience;
  /** Adds the bio and the badge once it has loaded. */
  profile?: HostProfile | null;
  onPress(): void;
}

export function HostCard({ experience, profile, onPress }: HostCardProps) {
  const { t } = useTranslation();
  const { hostName = t("experience.someHost"), hostAvatarUrl } = experience;
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <Avatar name={hostName} url={hostAvatarUrl} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="heading" className="shrink">
            {hostName}
          </Text>
          {profile?.verified && <Badge tone="good" icon="check" label={t("experience.verified")} />}
        </View>
        <Icon name="chevron-right" size={18} color="muted" />
      </View>
      {profile?.bio ? (
        <Text variant="small" color="muted" numberOfLines={3}>
          {profile.bio}
        </Text>
      ) : null}
    </Card>
  );
}
