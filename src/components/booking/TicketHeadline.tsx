import { View } from "react-native";
import { type Tone, TONES } from "../../theme";
import type { IconName } from "../../types/icon";
import { Icon, Text } from "../ui";

interface TicketHeadlineProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
}

export function TicketHeadline({ icon, tone, title, detail }: TicketHeadlineProps) {
  return (
    <View className="items-center gap-1">
      <View className={`h-14 w-14 items-center justify-center rounded-full ${TONES[tone].ground}`}>
        <Icon name={icon} size={28} color={TONES[tone].color} />
      </View>
      <Text variant="display" className="text-center" style={{ fontVariant: ["tabular-nums"] }}>
        {title}
      </Text>
      {detail ? (
        <Text variant="small" color="muted" className="text-center">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
