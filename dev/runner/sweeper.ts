import { watchFile } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "../../domain/time";
import type * as sweeping from "../../functions/src/bookings/sweep";
import type { Backend } from "../../functions/src/platform/backend";
import { shuttingDown } from "./lifetime";

const PAUSE = 2 * SECOND;

/** The emulator never fires a scheduled function, so this runs the sweep from the latest build. */
export async function keepSweeping(backend: Backend, functionsDir: string): Promise<void> {
  const load = createRequire(__filename);
  const file = path.join(functionsDir, "lib/sweep.js");
  watchFile(file, () => delete load.cache[file]);

  while (!shuttingDown.aborted) {
    try {
      await (load(file) as typeof sweeping).sweep(backend);
    } catch (error) {
      if (!shuttingDown.aborted) console.error("The sweep failed.", error);
    }
    await sleep(PAUSE);
  }
}
