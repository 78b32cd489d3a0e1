import type { Experience } from "../../../domain/catalogue/experience";
import type { Video } from "../../../domain/catalogue/video";
import { belongsInFeed, copiesFor } from "../../../domain/feed/copies";
import { groupIntoCells } from "../../../domain/feed/entries";
import type { Backend } from "../platform/backend";
import { experiences, hostProfiles, videos } from "../platform/collections";
import { feedCells } from "./feedCells";
import { staleCopies } from "./staleCopies";

/**
 * Writes the whole index afresh, for data that arrived without triggers, as in an import. It takes
 * no locks, so run it while nobody is editing or approving listings.
 */
export async function rebuildFeedIndex({ db }: Backend): Promise<void> {
  const [approved, ready, profiles, oldCells] = await Promise.all([
    experiences(db).where("status", "==", "approved").get(),
    videos(db).where("status", "==", "ready").get(),
    hostProfiles(db).get(),
    feedCells(db).listDocuments(),
  ]);

  const hosts = new Map(profiles.docs.map((profile) => [profile.id, profile.data()]));
  const clips = new Map<string, Video[]>();
  for (const video of ready.docs.map((stored) => stored.data())) {
    clips.set(video.experienceId, [...(clips.get(video.experienceId) ?? []), video]);
  }

  const writer = db.bulkWriter();
  const writes: Promise<unknown>[] = [];
  const current = approved.docs.map((stored): Experience => {
    const experience = stored.data();
    const copies = copiesFor(experience, clips.get(stored.id) ?? [], hosts.get(experience.hostId));
    const update = staleCopies(experience, copies);
    if (update) writes.push(writer.update(stored.ref, update));
    return { ...experience, ...copies };
  });

  const cells = groupIntoCells(current.filter(belongsInFeed));
  for (const [cellId, cell] of cells) writes.push(writer.set(feedCells(db).doc(cellId), cell));
  for (const old of oldCells) if (!cells.has(old.id)) writes.push(writer.delete(old));
  await Promise.all([...writes, writer.close()]);
}
