import type { Firestore } from "firebase-admin/firestore";
import type { Experience } from "../../../domain/catalogue/experience";
import type { Slot } from "../../../domain/catalogue/slot";
import { Refusal } from "../../../domain/refusal";
import { experiences, slots } from "../platform/collections";
import type { Caller } from "../platform/endpoint";

export const HOSTS_ONLY = { role: "host" } as const;

export async function ownListing(db: Firestore, caller: Caller, id: string): Promise<Experience> {
  const listing = (await experiences(db).doc(id).get()).data();
  if (!listing) throw new Refusal("not-found", "We couldn't find that listing.");
  if (listing.hostId !== caller.id) throw new Refusal("forbidden", "That is another host's.");
  return listing;
}

export function requireSlot(slot: Slot | undefined): Slot {
  if (!slot) throw new Refusal("not-found", "We couldn't find that date.");
  return slot;
}

export async function ownSlot(db: Firestore, caller: Caller, id: string): Promise<Slot> {
  const slot = requireSlot((await slots(db).doc(id).get()).data());
  await ownListing(db, caller, slot.experienceId);
  return slot;
}
