import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { palette } from "../../theme";
import { IconButton, Text } from "../ui";

const COUNT_SHOWN_FROM = 0.8;

interface ComposerProps {
  /** Names the field, and is its placeholder. */
  label: string;
  text: string;
  onChangeText(text: string): void;
  /** In characters. Longer text, such as a paste, is kept but can't be sent. */
  limit: number;
  /** Gets the trimmed text. Emptying the field is the caller's to do. */
  onSend(text: string): void;
  /** Typing goes on, but nothing can be sent. */
  isBusy?: boolean;
}

/** A chat's text field and send button, for a `ScreenFooter`. */
export function Composer({ label, text, onChangeText, limit, onSend, isBusy }: ComposerProps) {
  const { t } = useTranslation();
  const { length } = text.trim();
  const isTooLong = length > limit;
  const canSend = length > 0 && !isTooLong && !isBusy;

  return (
    <View className="gap-1">
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.muted}
          value={text}
          onChangeText={onChangeText}
          className={`max-h-32 min-h-11 min-w-0 flex-1 rounded-[22px] border bg-ground px-4 py-2.5 font-body text-field text-ink web:outline-action web:[field-sizing:content] ${isTooLong ? "border-bad" : "border-line"}`}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t("messages.send")}
          disabled={!canSend}
          onPress={() => onSend(text.trim())}
        />
      </View>
      {length >= limit * COUNT_SHOWN_FROM && (
        <Text
          role={isTooLong ? "alert" : undefined}
          variant="small"
          color={isTooLong ? "bad" : "muted"}
          className="px-4"
        >
          {t(isTooLong ? "messages.tooLong" : "messages.length", { length, limit })}
        </Text>
      )}
    </View>
  );
}
