import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { otherPartyName } from "../../../domain/messages/conversation";
import type { Instant } from "../../../domain/time";
import type { ShownConversation } from "../../types/messages";
import { describeSentBriefly } from "../../utils/messageWording";
import { Avatar, Badge, Card, Text } from "../ui";

interface ConversationRowProps {
  conversation: ShownConversation;
  userId: string;
  now: Instant;
  onPress(): void;
}

export function ConversationRow({ conversation, userId, now, onPress }: ConversationRowProps) {
  const { t } = useTranslation();
  const { title, hostId, hostAvatarUrl, lastMessage, lastMessageAt, isUnread, delivery } =
    conversation;
  const name = otherPartyName(conversation, userId);
  const preview = lastMessage?.preview.replace(/\s+/g, " ") ?? "";

  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 p-3 pr-4">
      <Avatar name={name} url={hostId === userId ? undefined : hostAvatarUrl} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          <Text variant="small" color={delivery === "failed" ? "bad" : "muted"}>
            {delivery
              ? t(`messages.delivery.${delivery}`)
              : describeSentBriefly(lastMessageAt, now)}
          </Text>
        </View>
        <Text variant="small" color="action" numberOfLines={1}>
          {title}
        </Text>
        <View className="min-h-6 flex-row items-center gap-2">
          <Text
            variant={isUnread ? "smallStrong" : "small"}
            color={isUnread ? "ink" : "muted"}
            numberOfLines={1}
            className="flex-1"
          >
            {lastMessage?.senderId === userId ? t("messages.ownPreview", { preview }) : preview}
          </Text>
          {isUnread && <Badge tone="action" label={t("messages.unread")} />}
        </View>
      </View>
    </Card>
  );
}
