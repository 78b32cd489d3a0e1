import { type FirebaseOptions, initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import { signInPersistence } from "./signInPersistence";

/** An entry point calls this once, before the app renders. */
export function startFirebase(options: FirebaseOptions) {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: signInPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
