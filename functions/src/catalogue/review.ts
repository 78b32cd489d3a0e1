import { FieldValue, type Firestore, type Transaction } from "firebase-admin/firestore";
import type { Experience } from "../../../domain/catalogue/experience";
import * as contracts from "../../../domain/catalogue/review";
import { Refusal } from "../../../domain/refusal";
import { experiences, hostProfiles, videos } from "../platform/collections";
import { endpoint } from "../platform/endpoint";

const CURATORS_ONLY = { role: "curator" } as const;

export const approveListing = endpoint(
  contracts.approveListing,
  CURATORS_ONLY,
  ({ db, now }, { input }) =>
    db.runTransaction(async (transaction) => {
      const listing = await readAsSeen(db, transaction, input);
      const flaw = contracts.flawIn(listing);
      if (flaw) throw new Refusal("invalid-input", flaw);

      const [host, video] = await Promise.all([
        transaction.get(hostProfiles(db).doc(listing.hostId)),
        listing.videoId ? transaction.get(videos(db).doc(listing.videoId)) : undefined,
      ]);
      if (video?.data()?.status !== "ready") {
        throw new Refusal("unavailable", "This listing has no finished video.");
      }

      transaction.update(experiences(db).doc(listing.id), {
        status: "approved",
        category: input.category,
        tags: input.tags,
        approvedAt: new Date(listing.approvedAt ?? now()),
        rejectReason: FieldValue.delete(),
      });
      if (host.data()?.verified === false) transaction.update(host.ref, { verified: true });
    }),
);

export const rejectListing = endpoint(contracts.rejectListing, CURATORS_ONLY, ({ db }, { input }) =>
  db.runTransaction(async (transaction) => {
    const { id } = await readAsSeen(db, transaction, input);
    transaction.update(experiences(db).doc(id), { status: "rejected", rejectReason: input.reason });
  }),
);

async function readAsSeen(
  db: Firestore,
  transaction: Transaction,
  { experienceId, revision }: { experienceId: string; revision: number },
): Promise<Experience> {
  const listing = (await transaction.get(experiences(db).doc(experienceId))).data();
  if (listing?.status !== "pending") {
    throw new Refusal("conflict", "This listing is no longer waiting for review.");
  }
  if (listing.revision !== revision) throw new Refusal("conflict");
  return listing;
}
