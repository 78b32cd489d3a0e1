import axios from "axios";
import type { MediaStore } from "../../../src/services/media";
import { newKeyFor } from "./keys";

/** The app's client for the file server at `url`. */
export function standInMediaStore(url: string): MediaStore {
  const server = axios.create({ baseURL: url, proxy: false });
  return {
    urlFor: (key) => `${url}/${key}`,
    async upload(file, onProgress) {
      const key = newKeyFor(file);
      const content = await (await fetch(file.uri)).blob();
      await server.put(key, content, {
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      return key;
    },
    remove: async (key) => void (await server.delete(key)),
  };
}
