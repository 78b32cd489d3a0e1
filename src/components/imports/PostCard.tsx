import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SocialPost } from "../../../domain/imports/socialImport";
import { Card, Gradient, Icon, Text } from "../ui";

const LOOKS = {
  tiktok: { icon: "music", gradient: "ember" },
  instagram: { icon: "instagram", gradient: "orchid" },
} as const;

/** Thumbnail addresses expire within days. The platform's gradient then takes the picture's place. */
export function PostCard({ post }: { post: SocialPost }) {
  const { t } = useTranslation();
  const [hasExpired, setHasExpired] = useState(false);
  const { icon, gradient } = LOOKS[post.platform];
  const platform = t(`imports.platforms.${post.platform}`);

  return (
    <Card className="flex-row gap-3 p-3">
      <View className="h-36 w-24 items-center justify-center overflow-hidden rounded-field">
        <Gradient name={gradient} />
        <Icon name={icon} size={28} color="card" />
        {post.thumbnailUrl && !hasExpired ? (
          <Image
            accessibilityLabel={t("imports.thumbnail")}
            source={post.thumbnailUrl}
            style={StyleSheet.absoluteFill}
            onError={() => setHasExpired(true)}
          />
        ) : null}
      </View>
      <View className="flex-1 gap-1 py-1">
        <Text variant="label" color="action">
          {platform}
        </Text>
        <Text numberOfLines={6} color={post.caption ? "ink" : "muted"}>
          {post.caption ?? t("imports.noCaption", { platform })}
        </Text>
      </View>
    </Card>
  );
}
