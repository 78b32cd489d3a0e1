import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../components/lists/PagedList";
import { ConversationRow } from "../../components/messages/ConversationRow";
import { Button, EmptyState, Screen } from "../../components/ui";
import { useAccount } from "../../hooks/account/useAccount";
import { useConversations } from "../../hooks/messages/useConversations";
import { useNow } from "../../hooks/useNow";
import { OutboxNotices } from "../trips/OutboxNotices";

export function ConversationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, role } = useAccount();
  const now = useNow();
  const conversations = useConversations();

  return (
    <Screen isTab title={t("common.tabs.Messages")}>
      <OutboxNotices />
      <PagedList
        paged={conversations}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon="message-circle"
            title={t("messages.empty")}
            detail={t(role === "host" ? "messages.emptyForHost" : "messages.emptyForTraveller")}
          >
            <Button
              label={t("trips.wishlist.toFeed")}
              onPress={() => navigation.navigate("Tabs", { screen: "Feed" })}
            />
          </EmptyState>
        }
      >
        {(conversation) => {
          const { experienceId, travellerId } = conversation;
          return (
            <ConversationRow
              conversation={conversation}
              userId={userId}
              now={now}
              onPress={() => navigation.navigate("Thread", { experienceId, travellerId })}
            />
          );
        }}
      </PagedList>
    </Screen>
  );
}
