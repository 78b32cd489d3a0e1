import { Share } from "react-native";

export async function shareLink(text: string, url: string): Promise<"shared" | "copied"> {
  // Android's sheet ignores a separate `url`, so the link goes in the message.
  await Share.share({ message: `${text} ${url}` });
  return "shared";
}
