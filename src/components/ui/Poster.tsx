import { Image } from "expo-image";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import type { Category } from "../../../domain/catalogue/experience";
import { CATEGORY_LOOKS } from "../../constants/categories";
import { useMediaUrl } from "../../services";
import { Gradient } from "./Gradient";
import { Icon } from "./Icon";

interface PosterProps extends PropsWithChildren {
  /** An experience, a booking, or anything else that carries these two fields. */
  of: { category: Category; posterKey?: string };
  /** Size and corners. */
  className: string;
}

/** A video's still, over its category's gradient and icon in case the picture is missing. */
export function Poster({ of, className, children }: PosterProps) {
  const url = useMediaUrl(of.posterKey);
  const { gradient, icon } = CATEGORY_LOOKS[of.category];
  return (
    <View className={`items-center justify-center overflow-hidden ${className}`}>
      <Gradient name={gradient} />
      <Icon name={icon} size={24} color="card" />
      {url ? (
        <Image
          accessibilityLabel=""
          source={url}
          recyclingKey={url}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  );
}
