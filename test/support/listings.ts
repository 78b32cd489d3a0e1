import { groupIntoCells } from "../../domain/feed/entries";
import { feedCells } from "../../functions/src/feed/feedCells";
import { experiences } from "../../functions/src/platform/collections";
import { anExperience } from "./models";

/** Stores experiences as the feed's triggers leave them: with a video's key, and in the index. */
export async function addListed({ db }, fieldsOfEach) {
  const listed = fieldsOfEach.map((fields) => anExperience({ videoKey: "clip.mp4", ...fields }));
  const batch = db.batch();
  for (const experience of listed) batch.set(experiences(db).doc(experience.id), experience);
  for (const [id, cell] of groupIntoCells(listed)) {
    batch.set(feedCells(db).doc(id), cell, { merge: true });
  }
  await batch.commit();
  return listed;
}
