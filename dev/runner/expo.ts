import { create as httpClient } from "axios";
import express from "express";
import path from "node:path";
import { LOOPBACK, portOf, urlOf } from "../addresses";
import { PlainError } from "./lifetime";
import { ROOT, startService, succeeds } from "./programs";
import { scratchFolder } from "./scratchFolder";
import { serve } from "./serve";

const DEV_PROJECT = path.join(ROOT, "dev");
const env = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Progress bars, and what React Native logs on every page load. */
const ROUTINE_LINES = [
  /Logs for your project|[░▓]/,
  /React DevTools|Running application|"rootTag"|Development-level warnings|Performance optimi/,
];

/** Starts Expo's dev server, and waits until it has built the web bundle. */
export async function serveLiveApp(host: string): Promise<void> {
  const reach = host === LOOPBACK ? "--localhost" : "--lan";
  await startService(["expo", "start", reach, `--port=${portOf("app")}`], {
    cwd: DEV_PROJECT,
    env,
    readyLine: /Waiting on/,
    noise: ROUTINE_LINES,
  });

  const metro = httpClient({ baseURL: urlOf("app"), proxy: false, responseType: "text" });
  const page = await metro.get<string>("/", { headers: { Accept: "text/html" } });
  const [, bundle = ""] = /<script src="([^"]+\.bundle[^"]*)"/.exec(page.data) ?? [];
  const built = await metro.get(bundle, { validateStatus: null });
  if (!bundle || built.status !== 200) throw new PlainError("The app didn't bundle.");
}

/** Makes a production export of an Expo project, and returns its folder. */
export async function exportApp(project: string, flags: string[]): Promise<string> {
  const folder = await scratchFolder();
  const exported = await succeeds(["expo", "export", `--output-dir=${folder}`, ...flags], {
    cwd: project,
    env,
  });
  if (!exported) throw new PlainError("The app didn't export.");
  return folder;
}

/** Serves an optimised build of the dev entry, which loads several times faster than Metro's. */
export async function serveExportedApp(host: string): Promise<void> {
  const root = await exportApp(DEV_PROJECT, ["--platform=web"]);
  const site = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile("index.html", { root }));
  await serve(site, portOf("app"), host);
}
