import { once } from "node:events";
import { mkdir, rm } from "node:fs/promises";
import path from "node:path";
import { LOOPBACK, portShift } from "../addresses";
import { PlainError, runCommand, shuttingDown } from "./lifetime";
import { requireFreePort } from "./prerequisites";
import { ROOT } from "./programs";
import { startStack } from "./stack";
import { welcome } from "./welcome";

const FLAGS = ["--fresh", "--lan"];
const EVERY_INTERFACE = "0.0.0.0";

runCommand(async () => {
  const flags = process.argv.slice(2);
  if (flags.some((flag) => !FLAGS.includes(flag))) {
    throw new PlainError("Usage: npm run dev -- [--fresh] [--lan]");
  }
  const lan = flags.includes("--lan");

  const dataDir = path.join(ROOT, "dev/.data", String(portShift()));
  if (flags.includes("--fresh")) {
    // A stack that is still running keeps its files.
    await requireFreePort("hub", LOOPBACK);
    await rm(dataDir, { recursive: true, force: true });
  }
  await mkdir(dataDir, { recursive: true });

  await startStack({ parts: "all", dataDir, live: true, host: lan ? EVERY_INTERFACE : LOOPBACK });
  console.log(`\n${welcome({ lan })}\n`);
  await once(shuttingDown, "abort");
});
