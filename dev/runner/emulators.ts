import { create as httpClient } from "axios";
import { copyFileSync, existsSync, watchFile } from "node:fs";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import deployed from "../../firebase.json";
import { LOOPBACK, portOf, urlOf } from "../addresses";
import { type Ports, PROJECT_ID } from "../ports";
import { onShutdown, PlainError } from "./lifetime";
import { ROOT, startService } from "./programs";
import { scratchFolder } from "./scratchFolder";

interface EmulatorOptions {
  host: string;
  dataDir: string;
  /** Loads the last run's data, and saves it again on the way out. */
  keepData: boolean;
  /** Without it, only Auth and Firestore start. */
  functionsDir?: string;
}

/** What is left is the functions' own logging, the links that Auth would mail, and real warnings. */
const ROUTINE_LINES = [
  /^[i✔] +(emulators|hub|logging|auth|firestore|functions|eventarc|tasks)\b|^[│┌├└]/,
  /Emulator Hub|reserved ports|Issues\? Report/,
  /request verification passed/,
  /requested "node" version|outdated version|drop support for Java|variable override/,
  /has exited upon receiving signal/,
];

const control = httpClient({ proxy: false });

function emulatorConfig({ host, dataDir, functionsDir }: EmulatorOptions) {
  const internal = (server: keyof Ports) => ({ host: LOOPBACK, port: portOf(server) });
  return {
    firestore: { rules: deployed.firestore.rules },
    functions: functionsDir && {
      source: path.relative(dataDir, functionsDir),
      runtime: deployed.functions.runtime,
    },
    emulators: {
      auth: { host, port: portOf("auth") },
      firestore: { host, port: portOf("firestore"), websocketPort: portOf("firestoreSocket") },
      functions: { host, port: portOf("functions") },
      hub: internal("hub"),
      logging: internal("logging"),
      eventarc: internal("eventarc"),
      tasks: internal("tasks"),
      ui: { enabled: false },
      // Tests keep their data apart in projects of their own.
      singleProjectMode: false,
    },
  };
}

/** The CLI stops watching a file that git has replaced, so it gets a copy that is edited in place. */
function mirrorRules(dataDir: string): void {
  const source = path.join(ROOT, deployed.firestore.rules);
  const copy = () => copyFileSync(source, path.join(dataDir, deployed.firestore.rules));
  copy();
  watchFile(source, (file) => file.isFile() && copy());
}

export async function startEmulators(options: EmulatorOptions): Promise<void> {
  const { dataDir, keepData, functionsDir } = options;
  await writeFile(path.join(dataDir, "firebase.json"), JSON.stringify(emulatorConfig(options)));
  mirrorRules(dataDir);

  const saved = path.join(dataDir, "emulators");
  const flags = [
    `--project=${PROJECT_ID}`,
    `--only=auth,firestore${functionsDir ? ",functions" : ""}`,
    ...(existsSync(saved) ? [`--import=${saved}`] : []),
    ...(keepData ? [`--export-on-exit=${saved}`] : []),
  ];
  const started = startService(["firebase", "emulators:start", ...flags], {
    cwd: dataDir,
    env: {
      // The CLI finds a project's running emulators by a file here, and stacks share a project.
      TMPDIR: await scratchFolder(),
      // Each request in flight takes a process of its own, which then stays.
      FUNCTIONS_EMULATOR_PARALLEL: "8",
      FUNCTIONS_DISCOVERY_TIMEOUT: "120",
      // Lists the functions through a file; otherwise it takes a random port near ours.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
      // Otherwise it waits for the registry's newest versions on every reload.
      npm_config_offline: "true",
      NO_UPDATE_NOTIFIER: "1",
    },
    readyLine: /All emulators ready/,
    noise: ROUTINE_LINES,
  });
  // Interrupted while it starts, the CLI leaves Java running and saves only part of the data.
  onShutdown(() => Promise.allSettled([started]));

  const log = await started;
  if (log.includes("Failed to load function definition")) {
    throw new PlainError(`${log}\nThe functions didn't load.`);
  }
  // As in production, a wrong password and an unknown email then get the same answer.
  await control.patch(`${urlOf("auth")}/emulator/v1/projects/${PROJECT_ID}/config`, {
    emailPrivacyConfig: { enableImprovedEmailPrivacy: true },
  });
}

/** Writes in bulk without running a Firestore trigger for each document. */
export async function withoutTriggers(write: () => Promise<unknown>): Promise<void> {
  await control.put(`${urlOf("hub")}/functions/disableBackgroundTriggers`);
  try {
    await write();
  } finally {
    await control.put(`${urlOf("hub")}/functions/enableBackgroundTriggers`);
  }
}
