import { createURL, openURL, parse } from "expo-linking";
import { Linking, Platform } from "react-native";
import type { Position } from "../../domain/distance";

// Links use the app's scheme on a phone, and the current origin in a browser.

export function experienceLink(experienceId: string): string {
  return createURL(`experience/${experienceId}`);
}

export function couponLink(coupon: string, experienceId?: string): string {
  return createURL(experienceId ? `experience/${experienceId}` : "feed", {
    queryParams: { coupon },
  });
}

/** Reports the code in the link that opened the app, and in each one opened while it runs. */
export function watchCouponLinks(onCode: (code: string) => void): () => void {
  function handleUrl(url: string | null) {
    const code = url && parse(url).queryParams?.coupon;
    if (code && typeof code === "string") onCode(code);
  }
  // Not expo-linking's version: on web it returns the current URL, which the navigator has rewritten.
  void Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
  return () => subscription.remove();
}

export async function openInMaps({ lat, lon }: Position, label: string): Promise<void> {
  const name = encodeURIComponent(label.replace(/[()]/g, ""));
  await openURL(
    Platform.select({
      ios: `https://maps.apple.com/?ll=${lat},${lon}&q=${name}`,
      android: `geo:${lat},${lon}?q=${lat},${lon}(${name})`,
      default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=17/${lat}/${lon}`,
    }),
  );
}
