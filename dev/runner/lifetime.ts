import { constants } from "node:os";

/** A problem that its message alone explains, so no stack trace is printed. */
export class PlainError extends Error {}

const cleanUps: (() => unknown)[] = [];
const ending = new AbortController();

/** Aborted once this process has begun to shut down. */
export const shuttingDown = ending.signal;

/** Clean-ups run before the process exits, latest first. */
export function onShutdown(cleanUp: () => unknown): void {
  cleanUps.push(cleanUp);
}

async function shutDown(exitCode: number): Promise<void> {
  if (shuttingDown.aborted) return;
  ending.abort();
  for (let cleanUp = cleanUps.pop(); cleanUp; cleanUp = cleanUps.pop()) {
    await Promise.resolve().then(cleanUp).catch(console.error);
  }
  process.exit(exitCode);
}

export function shutDownWith(error: unknown): void {
  // Whatever fails during a shutdown fails because of it.
  if (!shuttingDown.aborted) console.error(error instanceof PlainError ? error.message : error);
  void shutDown(1);
}

/** Runs a command's body, and cleans up however it ends: done, failed or interrupted. */
export function runCommand(body: () => Promise<void>): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const) {
    process.on(signal, () => {
      if (!shuttingDown.aborted) console.log("\nStopping…");
      void shutDown(128 + constants.signals[signal]);
    });
  }
  process.on("uncaughtException", shutDownWith);
  body().then(() => shutDown(0), shutDownWith);
}
