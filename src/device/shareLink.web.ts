import { setStringAsync } from "expo-clipboard";

export async function shareLink(_text: string, url: string): Promise<"shared" | "copied"> {
  await setStringAsync(url);
  return "copied";
}
