import { isRunningInExpoGo } from "expo";
import * as Linking from "expo-linking";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";

/**
 * Reports the share that is waiting, and each later one, once. expo-sharing keeps a share until it
 * is cleared, and announces it by opening the link `oddjaunt://expo-sharing`, which has no screen.
 * Its `useIncomingShare` would also fetch whatever address was shared, from the phone.
 */
export function watchShares(onShare: (text: string) => void): () => void {
  // Expo Go has no share extension, and on iOS its `getSharedPayloads` throws.
  if (isRunningInExpoGo()) return () => {};

  function consumePayloads() {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return;
    clearSharedPayloads();
    onShare(payloads.map(({ value }) => value).join(" "));
  }

  consumePayloads();
  const subscription = Linking.addEventListener("url", consumePayloads);
  return () => subscription.remove();
}
