import { initializeApp } from "firebase-admin/app";
import { type Auth, getAuth } from "firebase-admin/auth";
import { type Firestore, getFirestore } from "firebase-admin/firestore";
import type { Instant } from "../../../domain/time";
import type { LanguageModel } from "../providers/languageModel";
import type { MediaRemover } from "../providers/mediaRemover";
import type { PaymentProcessor } from "../providers/paymentProcessor";
import type { SocialTransport } from "../providers/socialTransport";

/** The outside services that an entry point hands in. Null means that none is connected. */
export interface Providers {
  payments: PaymentProcessor | null;
  media: MediaRemover | null;
  languageModel: LanguageModel | null;
  socialTransport: SocialTransport;
  photonUrl: string;
}

/** Everything a handler may touch. */
export interface Backend extends Providers {
  db: Firestore;
  auth: Auth;
  now(): Instant;
}

/** The database's address comes from the environment. */
export function createBackend(providers: Providers, app = initializeApp()): Backend {
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });
  return { ...providers, db, auth: getAuth(app), now: Date.now };
}
