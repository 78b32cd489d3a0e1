import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type { MediaStore } from "../../src/services/media";
import { newKeyFor } from "../standIns/media/keys";
import { standInMediaStore } from "../standIns/media/store";
import { standInsUrl } from "./addresses";

const PROGRESS_EVERY = 100;

const fileServer = standInMediaStore(`${standInsUrl}/media`);

const fileAt = (key: string) => new File(Paths.document, "media", key);

/** Uploads stay on the phone. Sample clips, and uploads from a browser, come from the file server. */
const documentFolder: MediaStore = {
  urlFor: (key) => (fileAt(key).exists ? fileAt(key).uri : fileServer.urlFor(key)),

  async upload(file, onProgress) {
    const key = newKeyFor(file);
    const [source, copy] = [new File(file.uri), fileAt(key)];
    copy.parentDirectory.create({ intermediates: true, idempotent: true });
    const watch = setInterval(() => onProgress(copy.size / source.size), PROGRESS_EVERY);
    await source.copy(copy).finally(() => clearInterval(watch));
    onProgress(1);
    return key;
  },

  remove: async (key) => (fileAt(key).exists ? fileAt(key).delete() : fileServer.remove(key)),
};

export const mediaStore = Platform.OS === "web" ? fileServer : documentFolder;
