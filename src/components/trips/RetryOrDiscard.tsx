import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../ui";

export interface RetryOrDiscardProps {
  onRetry(): void;
  onDiscard(): void;
}

/** The two ways on from an edit or a message that the server refused. */
export function RetryOrDiscard({ onRetry, onDiscard }: RetryOrDiscardProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-end">
      <Button
        isCompact
        variant="dangerPlain"
        label={t("common.discard.confirm")}
        onPress={onDiscard}
      />
      <Button isCompact variant="outline" label={t("common.retry")} onPress={onRetry} />
    </View>
  );
}
