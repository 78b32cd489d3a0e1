import { onDocumentWritten } from "firebase-functions/firestore";
import type { Backend } from "../platform/backend";
import { followExperience, followHostProfile, followVideo, type Write } from "./upkeep";

export function feedFunctions(backend: Backend) {
  function onWrite<Model>(
    collection: string,
    follow: (backend: Backend, write: Write<Model>) => Promise<void>,
  ) {
    return onDocumentWritten({ document: `${collection}/{id}`, retry: true }, async ({ data }) => {
      if (!data) return;
      const [before, after] = [data.before.data(), data.after.data()] as (Model | undefined)[];
      await follow(backend, { id: data.after.id, before, after });
    });
  }

  return {
    feedFollowsExperience: onWrite("experiences", followExperience),
    feedFollowsVideo: onWrite("videos", followVideo),
    feedFollowsHostProfile: onWrite("hostProfiles", followHostProfile),
  };
}
