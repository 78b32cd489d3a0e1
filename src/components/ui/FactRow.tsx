import { Pressable, View } from "react-native";
import { type Tone, TONES } from "../../theme";
import type { IconName } from "../../types/icon";
import { Icon } from "./Icon";
import { RowLabel } from "./RowLabel";

interface FactRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  /** Makes the row a button with a chevron, as in a menu. */
  onPress?(): void;
}

const ROW = "min-h-11 flex-row items-center gap-3";

export function FactRow({ icon, title, detail, tone = "action", onPress }: FactRowProps) {
  const content = (
    <>
      <View className={`h-10 w-10 items-center justify-center rounded-full ${TONES[tone].ground}`}>
        <Icon name={icon} size={18} color={TONES[tone].color} />
      </View>
      <RowLabel label={title} hint={detail} />
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`active:opacity-70 ${ROW}`}>
      {content}
      <Icon name="chevron-right" size={18} color="muted" />
    </Pressable>
  );
}
