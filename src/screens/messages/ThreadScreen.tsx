import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import {
  MESSAGE_LIMIT,
  messageKey,
  otherPartyName,
  type ThreadHeading,
} from "../../../domain/messages/conversation";
import { Composer } from "../../components/chat/Composer";
import { MessageRow } from "../../components/messages/MessageRow";
import {
  Button,
  Chip,
  EmptyState,
  Loadable,
  Screen,
  ScreenBody,
  ScreenFooter,
} from "../../components/ui";
import { useAccount } from "../../hooks/account/useAccount";
import { useThread } from "../../hooks/messages/useThread";
import { useThreadHeading } from "../../hooks/messages/useThreadHeading";
import { useOutbox } from "../../hooks/outbox/useOutbox";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useNow } from "../../hooks/useNow";
import type { ScreenProps } from "../../types/navigation";
import { OutboxNotices } from "../trips/OutboxNotices";

export function ThreadScreen({ route }: ScreenProps<"Thread">) {
  const { t } = useTranslation();
  const heading = useThreadHeading(route.params);
  if (heading.data) return <OpenThread key={heading.data.id} thread={heading.data} />;
  return (
    <Screen title={t("common.tabs.Messages")}>
      <Loadable remote={heading}>
        {() => (
          <EmptyState
            icon="message-circle"
            title={t("messages.unavailable")}
            detail={t("messages.unavailableDetail")}
          />
        )}
      </Loadable>
    </Screen>
  );
}

function OpenThread({ thread }: { thread: ThreadHeading }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useAccount().id;
  const now = useNow();
  const { messages, send } = useThread(thread);
  const { retry, discard } = useOutbox();
  const list = useRef<FlatList>(null);
  const [draft, setDraft] = useState("");
  useDiscardGuard(draft.trim() !== "");
  const name = otherPartyName(thread, userId);

  function sendDraft(text: string) {
    setDraft("");
    send(text);
    list.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Screen title={name}>
      <View className="px-4 pb-2">
        <Chip
          icon="play-circle"
          label={thread.title}
          onPress={() => navigation.navigate("Experience", { experienceId: thread.experienceId })}
        />
      </View>
      <OutboxNotices />
      {messages.data?.length ? (
        <FlatList
          inverted
          ref={list}
          tabIndex={0}
          data={messages.data}
          keyExtractor={messageKey}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 p-4"
          renderItem={({ item }) => (
            <MessageRow
              message={item}
              isOwn={item.senderId === userId}
              now={now}
              onRetry={() => retry(item.clientId)}
              onDiscard={() => discard(item.clientId)}
            />
          )}
          ListFooterComponent={
            messages.hasMore ? (
              <Button
                isCompact
                variant="tint"
                label={t("messages.earlier")}
                isBusy={messages.isFetching}
                onPress={messages.loadMore}
              />
            ) : null
          }
        />
      ) : (
        <ScreenBody>
          <Loadable remote={messages}>
            {() => (
              <EmptyState
                icon="message-circle"
                title={t("messages.firstTitle")}
                detail={t("messages.firstDetail", { limit: MESSAGE_LIMIT })}
              />
            )}
          </Loadable>
        </ScreenBody>
      )}
      <ScreenFooter>
        <Composer
          label={t("messages.field")}
          text={draft}
          onChangeText={setDraft}
          limit={MESSAGE_LIMIT}
          onSend={sendDraft}
        />
      </ScreenFooter>
    </Screen>
  );
}
