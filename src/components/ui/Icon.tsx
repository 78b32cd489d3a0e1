import Feather from "@expo/vector-icons/Feather";
import { palette, type PaletteColor } from "../../theme";
import type { IconName } from "../../types/icon";

interface IconProps {
  name: IconName;
  size?: number;
  color?: PaletteColor;
}

export function Icon({ name, size = 20, color = "ink" }: IconProps) {
  return <Feather aria-hidden name={name} size={size} color={palette[color]} />;
}
