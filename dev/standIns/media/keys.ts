import type { MediaFile } from "../../../src/services/media";

/** Players and the file server tell a file's type by its extension. */
const EXTENSIONS: Record<string, string> = {
  "image/jpeg": "jpg",
  "video/quicktime": "mov",
  "video/webm": "webm",
};

export function newKeyFor({ ownerId, mimeType }: MediaFile): string {
  const name = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
  return `${ownerId}/${name}.${EXTENSIONS[mimeType] ?? "mp4"}`;
}
