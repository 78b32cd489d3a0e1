import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { assertFails, initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { openBackend } from "../support/backend";
import { ports } from "../support/stack";

// The SDK logs each denial, and these tests provoke them on purpose.
setLogLevel("silent");

/** A project of its own under firestore.rules: `backend` bypasses them, and `as(user)` doesn't. */
export async function openClients() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const rules = readFileSync("firestore.rules", "utf8");
  const firestore = { host: "127.0.0.1", port: ports.firestore, rules };
  const environment = await initializeTestEnvironment({ projectId, firestore });
  const backend = openBackend({}, projectId);
  const contextOf = (user) =>
    user ? environment.authenticatedContext(user.id) : environment.unauthenticatedContext();
  const firestoreByUserId = {};

  return {
    backend,
    as: (user) => (firestoreByUserId[user?.id] ??= contextOf(user).firestore()),
    close: () => Promise.all([environment.cleanup(), backend.close()]),
  };
}

/** Resolves to false on `permission-denied`, and rejects on any other error. */
export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch {
    await assertFails(operation);
    return false;
  }
}

/**
 * Runs `operation(user)` for each of `usersByName`, and returns the names that the rules allow. The
 * first user runs last, so that an owner's write cannot be the cause of another user's denial.
 */
export async function findAllowedNames(usersByName, operation) {
  const names = [];
  for (const [name, user] of Object.entries(usersByName).reverse()) {
    if (await isAllowed(operation(user))) names.unshift(name);
  }
  return names;
}
