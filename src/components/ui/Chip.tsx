import { Children, type PropsWithChildren, useRef, useState } from "react";
import { type LayoutChangeEvent, Pressable, ScrollView, View } from "react-native";
import type { IconName } from "../../types/icon";
import { Icon } from "./Icon";
import { selectedState } from "./selectedState";
import { Text } from "./Text";

const LOOKS = {
  light: {
    on: { ground: "border-action bg-action", color: "card" },
    off: { ground: "border-line bg-card", color: "ink" },
  },
  glass: {
    on: { ground: "border-card bg-card", color: "ink" },
    off: { ground: "border-transparent bg-muted/70", color: "card" },
  },
} as const;

const DISABLED = { ground: "border-line", color: "muted" } as const;

interface ChipProps {
  label: string;
  onPress(): void;
  /** Leave out for a chip that acts and is never "on", such as a suggestion. */
  isSelected?: boolean;
  icon?: IconName;
  /** `glass` sits on video. */
  variant?: keyof typeof LOOKS;
  disabled?: boolean;
}

export function Chip({ label, onPress, isSelected, icon, variant = "light", disabled }: ChipProps) {
  const { ground, color } = disabled ? DISABLED : LOOKS[variant][isSelected ? "on" : "off"];
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...selectedState(isSelected)}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 flex-row items-center gap-1.5 rounded-full border px-4 active:opacity-70 ${ground}`}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="smallStrong" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

interface ChipRowProps extends PropsWithChildren {
  /** The index of a chip that must be in view from the start. */
  startAt?: number;
}

/** Leaves the end of the chip before in view, to show that the row scrolls. */
const LEAD_IN = 140;

/** One line of chips that scrolls sideways, out to the edges of a screen padded by 16. */
export function ChipRow({ startAt, children }: ChipRowProps) {
  const row = useRef<ScrollView>(null);
  const [firstShown] = useState(startAt);
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    row.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - LEAD_IN), animated: false });

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {Children.map(children, (chip, index) =>
        index === firstShown ? <View onLayout={reveal}>{chip}</View> : chip,
      )}
    </ScrollView>
  );
}
