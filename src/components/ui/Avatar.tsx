import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

interface AvatarProps {
  name: string;
  url?: string;
  size?: number;
}

/** The initials show until the picture has loaded, and whenever there is none. */
export function Avatar({ name, url, size = 48 }: AvatarProps) {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join("");
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-coral"
      style={{ width: size, height: size }}
    >
      <Text variant={size > 64 ? "display" : "strong"} allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
      {url ? <Image accessibilityLabel="" source={url} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
