import { context } from "esbuild";
import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { dependencies, main } from "../../functions/package.json";
import { portShift } from "../addresses";
import { onShutdown, PlainError } from "./lifetime";
import { ROOT } from "./programs";

/** Bundles the dev entry and the sweep into a folder that the emulator can load, and returns it. */
export async function buildFunctions({ watch }: { watch: boolean }): Promise<string> {
  // Under functions/, it finds that workspace's packages. A deploy leaves dist/ out.
  const folder = path.join(ROOT, "functions/dist", String(portShift()));
  const build = await context({
    absWorkingDir: ROOT,
    entryPoints: { index: "dev/functions/index.ts", sweep: "functions/src/bookings/sweep.ts" },
    outdir: path.join(folder, "lib"),
    bundle: true,
    platform: "node",
    sourcemap: true,
    // The emulator starts a process for each function, and one file loads faster than hundreds.
    // It must share these two with the functions, though.
    external: ["firebase-admin", "firebase-functions"],
  });
  onShutdown(async () => {
    await build.dispose();
    await rm(folder, { recursive: true, force: true });
  });

  await build.rebuild().catch(() => {
    throw new PlainError("The functions didn't build.");
  });
  await writeFile(path.join(folder, "package.json"), JSON.stringify({ main, dependencies }));
  if (watch) await build.watch();
  return folder;
}
