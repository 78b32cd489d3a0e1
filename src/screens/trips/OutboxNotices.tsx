import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RetryOrDiscard } from "../../components/trips/RetryOrDiscard";
import { Notice } from "../../components/ui";
import { useOutbox } from "../../hooks/outbox/useOutbox";
import { isEdit, isRefused, isUsersWork } from "../../store/outbox";

/** Says that the app is working from what it has stored, and shows refused edits one at a time. */
export function OutboxNotices() {
  const { t } = useTranslation();
  const { entries, isCutOff, retry, discard } = useOutbox();
  const refused = entries.filter(isEdit).find(isRefused);
  const count = entries.filter((entry) => isUsersWork(entry) && !isRefused(entry)).length;
  if (!isCutOff && !refused) return null;

  return (
    <View className="gap-2 px-4 pb-2">
      {isCutOff && (
        <Notice tone="caution" icon="wifi-off" message={t("trips.outbox.offline", { count })} />
      )}
      {refused && (
        <Notice message={t("trips.outbox.refused", { subject: refused.subject })}>
          <RetryOrDiscard onRetry={() => retry(refused.id)} onDiscard={() => discard(refused.id)} />
        </Notice>
      )}
    </View>
  );
}
