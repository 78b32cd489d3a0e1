import { FieldValue, type Query, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import { DELETED_USER_ID, DELETED_USER_NAME } from "../../../domain/accounts/deletion";
import { isRefundable } from "../../../domain/booking/booking";
import { bookingIn, cancel, release, type Transition } from "../../../domain/booking/transitions";
import { isGoingAhead } from "../../../domain/catalogue/slot";
import { callOffDate } from "../bookings/callOffDate";
import { commitTransition } from "../bookings/commit";
import type { Backend } from "../platform/backend";
import { bookings, experiences, hostProfiles, slots, users, videos } from "../platform/collections";
import { pagesOf } from "../platform/pages";

const HOST_LEFT = "The host has left Oddjaunt.";

/**
 * A feature that keeps personal data outside users/{id} adds a step here. Each must be safe to
 * repeat, and so removes the field or document that it searches by last.
 */
const STEPS: ((backend: Backend, userId: string) => Promise<unknown>)[] = [
  removeListings,
  anonymiseBookings,
  removePosterCopies,
  removeConversations,
  unsignCoupons,
  async ({ media }, userId) => media?.removeAllOf(userId),
  ({ db }, userId) => hostProfiles(db).doc(userId).delete(),
  removeSignIn,
  // Last, because the app leaves the screen that can retry once this document is gone.
  ({ db }, userId) => db.recursiveDelete(users(db).doc(userId)),
];

export async function erasePerson(backend: Backend, userId: string): Promise<void> {
  for (const step of STEPS) await step(backend, userId);
}

async function forEachIn<Model>(
  query: Query<Model>,
  handle: (found: QueryDocumentSnapshot<Model>) => Promise<unknown>,
): Promise<void> {
  for await (const page of pagesOf(query)) await Promise.all(page.map(handle));
}

async function removeListings(backend: Backend, hostId: string) {
  const { db } = backend;
  await forEachIn(experiences(db).where("hostId", "==", hostId), async (listing) => {
    await listing.ref.update({ status: "archived" });
    await forEachIn(slots(db).where("experienceId", "==", listing.id), async (found) => {
      const slot = found.data();
      if (isGoingAhead(slot, backend.now()) || slot.isCallingOff) {
        await callOffDate(backend, slot.id, slot.callOffReason ?? HOST_LEFT);
      }
      await found.ref.delete();
    });
    await forEachIn(videos(db).where("experienceId", "==", listing.id), ({ ref }) => ref.delete());
    await listing.ref.delete();
  });
}

/** Leaving is no way round the cancellation rule: past its deadline, a booking stays paid. */
const giveUp: Transition = (books, id, now) =>
  (isRefundable(bookingIn(books, id), now) ? cancel : release)(books, id, now);

/** Unpaid bookings stay too, because a late payment for one must find it to be refunded. */
async function anonymiseBookings(backend: Backend, userId: string) {
  await forEachIn(bookings(backend.db).where("userId", "==", userId), async (found) => {
    await commitTransition(backend, found.data(), giveUp);
    await found.ref.update({ userId: DELETED_USER_ID, travellerName: DELETED_USER_NAME });
  });
  await forEachIn(bookings(backend.db).where("hostId", "==", userId), (booking) =>
    booking.ref.update({
      hostId: DELETED_USER_ID,
      posterKey: FieldValue.delete(),
      // `callOffReason` is free text, so it can contain the host's contact details.
      callOffReason: booking.data().callOffReason ? HOST_LEFT : FieldValue.delete(),
    }),
  );
}

/** Other people's lists copy poster keys, which start with the host's id. "0" sorts after "/". */
async function removePosterCopies({ db }: Backend, hostId: string) {
  const forget = (copies: Query) =>
    forEachIn(
      copies.where("posterKey", ">=", `${hostId}/`).where("posterKey", "<", `${hostId}0`),
      ({ ref }) => ref.update({ posterKey: FieldValue.delete() }),
    );
  await forget(db.collectionGroup("wishlist"));
  await forget(db.collectionGroup("itineraryItems"));
}

async function removeConversations({ db }: Backend, userId: string) {
  async function remove(conversation: QueryDocumentSnapshot) {
    await db.recursiveDelete(conversation.ref.collection("messages"));
    const batch = db.batch().delete(conversation.ref);
    // A marker has the conversation's id, which holds the traveller's.
    for (const party of ["travellerId", "hostId"]) {
      batch.delete(db.doc(`users/${conversation.get(party)}/readMarkers/${conversation.id}`));
    }
    await batch.commit();
  }
  await forEachIn(db.collection("conversations").where("travellerId", "==", userId), remove);
  await forEachIn(db.collection("conversations").where("hostId", "==", userId), remove);
}

async function unsignCoupons({ db }: Backend, userId: string) {
  await forEachIn(db.collection("coupons").where("createdBy", "==", userId), ({ ref }) =>
    ref.update({ createdBy: "" }),
  );
  await forEachIn(db.collection("coupons").where("changedBy", "==", userId), ({ ref }) =>
    ref.update({ changedBy: "" }),
  );
}

function removeSignIn({ auth }: Backend, userId: string) {
  return auth.deleteUser(userId).catch((error: { code?: string }) => {
    if (error.code !== "auth/user-not-found") throw error;
  });
}
