/** videos/{id}. Once ready it never changes: a new clip is a new document. */
export interface Video {
  id: string;
  experienceId: string;
  hostId: string;
  /** Both keys are empty until the upload has finished. */
  storageKey: string;
  thumbnailKey: string;
  durationSec: number;
  status: "uploading" | "ready" | "failed";
}
