import { Pressable } from "react-native";
import type { PaletteColor } from "../../theme";
import type { IconName } from "../../types/icon";
import { Icon } from "./Icon";

const VARIANTS = {
  card: { ground: "bg-card", color: "ink" },
  tint: { ground: "bg-action-tint", color: "action" },
  primary: { ground: "bg-action", color: "card" },
  glass: { ground: "bg-muted/70", color: "card" },
  plain: { ground: "", color: "muted" },
} satisfies Record<string, { ground: string; color: PaletteColor }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: PaletteColor;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "card",
  color,
  disabled,
}: IconButtonProps) {
  const look = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${look.ground} ${disabled ? "opacity-40" : ""}`}
    >
      <Icon name={icon} color={color ?? look.color} />
    </Pressable>
  );
}
