import { initializeApp } from "firebase-admin/app";
import { createBackend } from "../../functions/src/platform/backend";
import { functionUrl, LOOPBACK, pointAdminAtEmulators, portOf, urlOf } from "../addresses";
import { type Ports, portsShiftedBy, PROJECT_ID } from "../ports";
import { seed } from "../seed";
import { standInProviders } from "../standIns/providers";
import { standInServer } from "../standIns/server";
import { startEmulators, withoutTriggers } from "./emulators";
import { serveExportedApp, serveLiveApp } from "./expo";
import { buildFunctions } from "./functionsBuild";
import { requireFreePort, requireProgram } from "./prerequisites";
import { scratchFolder } from "./scratchFolder";
import { serve } from "./serve";
import { keepSweeping } from "./sweeper";

export interface StackOptions {
  /** "data" is Auth, Firestore and the stand-ins, empty. "all" adds functions, samples and the app. */
  parts: "data" | "all";
  /** Where data is kept between runs. Without it, the data goes with the stack. */
  dataDir?: string;
  /** Reloads the app and the functions when their source changes. */
  live?: boolean;
  host?: string;
}

/** Starts the servers at this process's port shift. They stop when it shuts down. */
export async function startStack(options: StackOptions): Promise<void> {
  const { parts, live = false, host = LOOPBACK } = options;
  requireProgram("firebase", "Install the Firebase CLI: npm install --global firebase-tools");
  requireProgram("java", "The Firestore emulator needs it: install a JDK, version 21 or later.");
  for (const server of Object.keys(portsShiftedBy(0))) {
    await requireFreePort(server as keyof Ports, host);
  }
  pointAdminAtEmulators();

  const dataDir = options.dataDir ?? (await scratchFolder());
  const emulators = { host, dataDir, keepData: options.dataDir !== undefined };
  const standIns = standInServer({ eventUrl: functionUrl("paymentEvents"), dataDir });
  await serve(standIns, portOf("standIns"), host);

  console.log("Starting the emulators…");
  if (parts === "data") return startEmulators(emulators);

  const startServerSide = async () => {
    const functionsDir = await buildFunctions({ watch: live });
    await startEmulators({ ...emulators, functionsDir });
    console.log("Adding the sample data…");
    const app = initializeApp({ projectId: PROJECT_ID });
    const backend = createBackend(standInProviders(urlOf("standIns")), app);
    await withoutTriggers(() => seed(backend));
    void keepSweeping(backend, functionsDir);
  };
  console.log("Building the app, which takes a minute the first time…");
  await Promise.all([startServerSide(), live ? serveLiveApp(host) : serveExportedApp(host)]);
}
