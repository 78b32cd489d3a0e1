import { randomUUID } from "node:crypto";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { createBackend, type Providers } from "../../functions/src/platform/backend";
import { urlOf } from "./stack";

/**
 * A backend on the real emulators, for running handlers in this process. Each gets a project of
 * its own, so no trigger or sweep touches its data, and a clock that the test moves.
 */
export function openBackend(
  providers: Partial<Providers> = {},
  projectId = `demo-${randomUUID().slice(0, 8)}`,
) {
  const app = initializeApp({ projectId }, randomUUID());
  const unconnected = {
    payments: null,
    media: null,
    languageModel: null,
    socialTransport: () => Promise.reject(new Error("This test has no social transport.")),
    photonUrl: `${urlOf("standIns")}/photon`,
  };
  let time = Date.now();

  const backend = {
    ...createBackend({ ...unconnected, ...providers }, app),
    now: () => time,
    advance(milliseconds) {
      time += milliseconds;
    },
    /** Runs an endpoint as `user` (an account, or null for signed out). */
    call(endpoint, user, data?, stream?) {
      const token = { email: user?.email, auth_time: (user?.signedInAt ?? time) / 1000 };
      return endpoint.run(backend, {
        data,
        stream,
        auth: user ? { uid: user.id, token } : undefined,
      });
    },
    async close() {
      await backend.db.terminate();
      await deleteApp(app);
    },
  };
  return backend;
}
