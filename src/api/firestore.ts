import { getAuth } from "firebase/auth";
import {
  collection,
  disableNetwork,
  doc,
  type DocumentSnapshot,
  enableNetwork,
  type FirestoreError,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  onSnapshot,
  type Query,
  runTransaction,
  type Transaction,
} from "firebase/firestore";
import { fromStored } from "../../domain/stored";

/** How long a live query's last result stays on the device. See store/snapshots.ts. */
export type Retention = "memory" | "recent" | "always";

export interface Listener<Data> {
  onData(data: Data): void;
  /** The server can't be reached. Listening goes on, and `onData` follows when it can. */
  onOffline(): void;
  /** Listening has ended. */
  onError(error: unknown): void;
}

/** Describes data to follow with `useLive`. The key names the query and its arguments. */
export interface LiveQuery<Data> {
  key: string;
  retention: Retention;
  listen(listener: Listener<Data>): () => void;
}

export const documentAt = (path: string) => doc(getFirestore(), path);
export const collectionAt = (path: string) => collection(getFirestore(), path);

function modelOf<Model>(snapshot: DocumentSnapshot): Model {
  return fromStored<Model>({ ...snapshot.data({ serverTimestamps: "estimate" }), id: snapshot.id });
}

// Firestore has no disk cache on phones, and offline it answers "nothing here" from its empty
// memory. So everything below believes only what the server has confirmed.

export async function fetchDocument<Model>(path: string): Promise<Model | null> {
  const snapshot = await getDocFromServer(documentAt(path));
  return snapshot.exists() ? modelOf<Model>(snapshot) : null;
}

export async function fetchList<Model>(query: Query): Promise<Model[]> {
  return (await getDocsFromServer(query)).docs.map(modelOf<Model>);
}

/** Gives null for a document that is missing, or that the rules hide from this user. */
export function liveDocument<Model>(
  collectionPath: string,
  id: string,
  retention: Retention = "memory",
): LiveQuery<Model | null> {
  // An id can come from a link, where it could hold a slash.
  const path = `${collectionPath}/${encodeURIComponent(id)}`;
  return {
    key: path,
    retention,
    listen: ({ onData, onOffline, onError }) =>
      onSnapshot(
        documentAt(path),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.metadata.fromCache)
            onData(snapshot.exists() ? modelOf<Model>(snapshot) : null);
          else if (!snapshot.exists()) onOffline();
        },
        (error) =>
          error.code === "permission-denied" && getAuth().currentUser
            ? onData(null)
            : onError(error),
      ),
  };
}

export function liveList<Model>(
  key: string,
  buildQuery: () => Query,
  retention: Retention = "memory",
): LiveQuery<Model[]> {
  return {
    key,
    retention,
    listen: ({ onData, onOffline, onError }) =>
      onSnapshot(
        buildQuery(),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.metadata.fromCache) onData(snapshot.docs.map(modelOf<Model>));
          else if (snapshot.empty) onOffline();
        },
        onError,
      ),
  };
}

export function transact<Result>(work: (batch: Transaction) => Promise<Result>): Promise<Result> {
  return runTransaction(getFirestore(), work, { maxAttempts: 2 });
}

/** Writes at once or fails. Offline, a plain `setDoc` would hang, and die with the app. */
export function writeNow(write: (batch: Transaction) => unknown): Promise<void> {
  return transact(async (batch) => void (await write(batch)));
}

/** Whether trying a failed write again can't help. A lapsed sign-in is denied too, but may return. */
export function isFinalRefusal(error: unknown): boolean {
  const { code } = error as FirestoreError;
  if (code === "permission-denied") return getAuth().currentUser !== null;
  return code === "not-found" || code === "invalid-argument";
}

/** On a phone the SDK can't see the network return, and would wait up to a minute to try again. */
export function reportNetwork(isOnline: boolean): Promise<void> {
  return isOnline ? enableNetwork(getFirestore()) : disableNetwork(getFirestore());
}
