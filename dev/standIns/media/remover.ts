import axios from "axios";
import type { MediaRemover } from "../../../functions/src/providers/mediaRemover";

export function standInMediaRemover(url: string): MediaRemover {
  return {
    async removeAllOf(ownerId) {
      await axios.delete(`${url}/${encodeURIComponent(ownerId)}`, { proxy: false });
    },
  };
}
