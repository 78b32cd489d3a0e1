import { Refusal } from "../../domain/refusal";
import { askForGallery } from "../device/gallery";
import type { Gallery } from "../types/gallery";
import { useAction } from "./useAction";

/** Runs `pick` once the photo library may be read. */
export function useGallery(whenUnreadable: string, pick: () => Promise<void>): Gallery {
  const { run, isBusy, failure } = useAction(
    async () => {
      if (!(await askForGallery())) throw new Refusal("forbidden");
      await pick().catch((error: unknown) => {
        if (error instanceof Refusal) throw error;
        // Each platform's picker and decoder has its own error for a damaged file.
        console.warn(error);
        throw new Refusal("invalid-input", whenUnreadable);
      });
    },
    { worksOffline: true },
  );
  const isDenied = failure?.reason === "forbidden";
  return { open: run, isBusy, isDenied, problem: isDenied ? undefined : failure?.message };
}
