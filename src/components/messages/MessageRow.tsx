import { useTranslation } from "react-i18next";
import type { Instant } from "../../../domain/time";
import type { ShownMessage } from "../../types/messages";
import { describeSent } from "../../utils/messageWording";
import { Bubble } from "../chat/Bubble";
import { RetryOrDiscard, type RetryOrDiscardProps } from "../trips/RetryOrDiscard";
import { Text } from "../ui";

interface MessageRowProps extends RetryOrDiscardProps {
  message: ShownMessage;
  isOwn: boolean;
  now: Instant;
}

export function MessageRow({ message, isOwn, now, ...actions }: MessageRowProps) {
  const { t } = useTranslation();
  const { text, sentAt, delivery } = message;
  const time = describeSent(sentAt, now);
  const sent = isOwn ? t("messages.sent", { time }) : time;
  return (
    <Bubble text={text} isOwn={isOwn}>
      <Text variant="tiny" color={delivery === "failed" ? "bad" : "muted"} className="px-2">
        {delivery ? t(`messages.delivery.${delivery}`) : sent}
      </Text>
      {delivery === "failed" && <RetryOrDiscard {...actions} />}
    </Bubble>
  );
}
