import { getAuth } from "firebase/auth";
import { limit, orderBy, query, where } from "firebase/firestore";
import { becomeHost } from "../../domain/accounts/hosting";
import type { HostProfile } from "../../domain/accounts/hostProfile";
import type { Experience } from "../../domain/catalogue/experience";
import { call } from "./call";
import { collectionAt, documentAt, liveDocument, liveList, writeNow } from "./firestore";

export const liveHostProfile = (hostId: string) =>
  liveDocument<HostProfile>("hostProfiles", hostId);

export function livePublishedBy(hostId: string, size: number) {
  return liveList<Experience>(`experiences/publishedBy/${hostId}/${size}`, () =>
    query(
      collectionAt("experiences"),
      where("hostId", "==", hostId),
      where("status", "==", "approved"),
      orderBy("createdAt", "desc"),
      limit(size),
    ),
  );
}

export async function startHosting(): Promise<void> {
  await call(becomeHost, {});
  // The role's claim reaches only a new token.
  await getAuth().currentUser?.getIdToken(true);
}

export function saveHostProfile(hostId: string, fields: Partial<HostProfile>): Promise<void> {
  return writeNow((batch) => batch.update(documentAt(`hostProfiles/${hostId}`), fields));
}
