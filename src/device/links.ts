import * as Linking from "expo-linking";
import { Platform } from "react-native";
import type { Position } from "../../domain/distance";

// Links use the app's scheme on a phone, and the current origin in a browser.

export function experienceLink(experienceId: string): string {
  return Linking.createURL(`experience/${experienceId}`);
}

export function couponLink(coupon: string, experienceId?: string): string {
  return Linking.createURL(experienceId ? `experience/${experienceId}` : "feed", {
    queryParams: { coupon },
  });
}

/** Reports the code in the link that opened the app, and in each one opened while it runs. */
export function watchCouponLinks(onCode: (code: string) => void): () => void {
  const read = (url: string | null) => {
    const code = url && Linking.parse(url).queryParams?.coupon;
    if (code && typeof code === "string") onCode(code);
  };
  read(Linking.getLinkingURL());
  const subscription = Linking.addEventListener("url", ({ url }) => read(url));
  return () => subscription.remove();
}

export async function openInMaps({ lat, lon }: Position, label: string): Promise<void> {
  const name = encodeURIComponent(label.replace(/[()]/g, ""));
  await Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?ll=${lat},${lon}&q=${name}`,
      android: `geo:${lat},${lon}?q=${lat},${lon}(${name})`,
      default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=17/${lat}/${lon}`,
    }),
  );
}
