import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { accountFunctions } from "./accounts";
import { bookingFunctions } from "./bookings";
import { catalogueFunctions } from "./catalogue";
import { couponFunctions } from "./coupons";
import { feedFunctions } from "./feed";
import { importFunctions } from "./imports";
import { messageFunctions } from "./messages";
import { moodFunctions } from "./mood";
import type { Backend, Providers } from "./platform/backend";
import { signInFunctions } from "./signIn";

/** Every deployed function by name. The database's address comes from the environment. */
export function createFunctions(providers: Providers) {
  const app = initializeApp();
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });
  const backend: Backend = { ...providers, db, auth: getAuth(app), now: Date.now };

  return {
    ...signInFunctions(backend),
    ...accountFunctions(backend),
    ...catalogueFunctions(backend),
    ...feedFunctions(backend),
    ...bookingFunctions(backend),
    ...couponFunctions(backend),
    ...messageFunctions(backend),
    ...moodFunctions(backend),
    ...importFunctions(backend),
  };
}
