import type { MediaStore } from "../../src/services/media";
import { standInsUrl } from "./addresses";

const readOnly = () => Promise.reject(new Error("This media store serves the sample clips only."));

export const mediaStore: MediaStore = {
  urlFor: (key) => `${standInsUrl}/media/${key}`,
  upload: readOnly,
  remove: readOnly,
};
