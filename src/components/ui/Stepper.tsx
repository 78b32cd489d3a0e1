import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { RowLabel } from "./RowLabel";
import { Text } from "./Text";

interface StepperProps {
  /** A plural noun, such as "Guests". */
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ label, hint, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();
  const things = label.toLowerCase();
  return (
    <View className="flex-row items-center gap-1">
      <RowLabel label={label} hint={hint} />
      <IconButton
        icon="minus"
        variant="tint"
        label={t("common.fewer", { things })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="title" aria-live="polite" className="min-w-9 text-center">
        {value}
      </Text>
      <IconButton
        icon="plus"
        variant="tint"
        label={t("common.more", { things })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
