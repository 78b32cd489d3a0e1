import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Platform } from "react-native";
import type { ClipFacts } from "../../domain/catalogue/clip";
import { SECOND } from "../../domain/time";

export interface GalleryClip extends ClipFacts {
  uri: string;
  mimeType: string;
}

export async function askForGallery(): Promise<boolean> {
  return (await requestMediaLibraryPermissionsAsync()).granted;
}

/** Null when the user backs out. */
export async function pickClip(): Promise<GalleryClip | null> {
  // Without the download, iOS fails on a video that it has moved to iCloud.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "videos",
    shouldDownloadFromNetwork: true,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  // The picker counts in seconds in a browser, and in milliseconds on a phone.
  const unitsPerSecond = Platform.OS === "web" ? 1 : SECOND;
  return {
    uri: asset.uri,
    mimeType: asset.mimeType ?? "video/mp4",
    width: asset.width,
    height: asset.height,
    durationSec: Math.round((asset.duration ?? NaN) / unitsPerSecond),
    bytes: asset.fileSize ?? 0,
  };
}

/** The picture's address on this device, or undefined when the user backs out. */
export async function pickPortrait(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsEditing: true,
    aspect: [1, 1],
  });
  return assets?.[0]?.uri;
}
