import { withSampleVideo } from "../../../dev/seed/listings";
import { syncExperience } from "../../../functions/src/feed/syncExperience";
import { experiences, videos } from "../../../functions/src/platform/collections";
import { anExperience } from "../../support/models";
import { createUser, profileOf } from "./users";

/** An approved experience with a ready sample video. Its `host` can sign in. */
export async function publishExperience(backend, { host, scene = "kayak", ...fields } = {}) {
  const { db } = backend;
  const listing = anExperience(fields);
  const home = { homeLat: listing.lat, homeLon: listing.lon };
  host ??= await createUser(backend, { role: "host", displayName: "Harbour Lanterns", ...home });
  const { experience, video } = withSampleVideo(listing, profileOf(host), scene);
  await videos(db).doc(video.id).set(video);
  await experiences(db).doc(experience.id).set(experience);
  // Its trigger would do the same, but only after a while.
  await syncExperience(backend, experience.id);
  return { ...experience, host };
}
