import { ActivityIndicator, Pressable } from "react-native";
import { palette, type PaletteColor } from "../../theme";
import type { IconName } from "../../types/icon";
import { Icon } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  primary: { ground: "bg-action", color: "card" },
  highlight: { ground: "bg-highlight", color: "ink" },
  outline: { ground: "border border-action bg-card", color: "action" },
  tint: { ground: "bg-action-tint", color: "action" },
  plain: { ground: "", color: "action" },
  glass: { ground: "bg-card/20", color: "card" },
  danger: { ground: "bg-bad", color: "card" },
  dangerPlain: { ground: "", color: "bad" },
} satisfies Record<string, { ground: string; color: PaletteColor }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  /** For placing the button, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact,
  isBusy,
  disabled,
  className = "",
}: ButtonProps) {
  const { ground, color } = VARIANTS[variant];
  const size = isCompact ? "min-h-11 px-4" : "min-h-[52px] px-5";
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70 ${size} ${ground} ${disabled ? "opacity-50" : ""} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text
        variant={isCompact ? "smallStrong" : "strong"}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
