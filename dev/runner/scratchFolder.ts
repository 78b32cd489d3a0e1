import { mkdtemp, realpath, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { onShutdown } from "./lifetime";

/** A temporary folder that goes when this process does. */
export async function scratchFolder(): Promise<string> {
  const folder = await mkdtemp(path.join(await realpath(tmpdir()), "oddjaunt-"));
  onShutdown(() => rm(folder, { recursive: true, force: true }));
  return folder;
}
