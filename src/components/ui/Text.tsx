import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { palette, type PaletteColor } from "../../theme";

const VARIANTS = {
  display: "font-display text-display",
  title: "font-display text-title",
  heading: "font-display text-heading",
  body: "font-body text-body",
  strong: "font-strong text-body",
  small: "font-body text-small",
  smallStrong: "font-strong text-small",
  badge: "font-strong text-label",
  label: "font-strong text-label uppercase tracking-wide",
  tiny: "font-strong text-tiny",
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: PaletteColor;
}

export function Text({
  variant = "body",
  color = "ink",
  className = "",
  style,
  ...text
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${VARIANTS[variant]} ${className}`}
      style={[{ color: palette[color] }, style]}
      {...text}
    />
  );
}
