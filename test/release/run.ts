import { cpSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { exportApp } from "../../dev/runner/expo";
import { PlainError, runCommand } from "../../dev/runner/lifetime";
import { ROOT, succeeds } from "../../dev/runner/programs";
import { scratchFolder } from "../../dev/runner/scratchFolder";
import { functions as deployment } from "../../firebase.json";

const PLATFORMS = ["ios", "android", "web"];

async function run(command, options?) {
  if (!(await succeeds(command, options))) throw new PlainError(`Failed: ${command.join(" ")}`);
}

/** The files that the bundles in `folder` were made from, as their source maps list them. */
function sourcesOf(folder) {
  return readdirSync(folder)
    .filter((file) => file.endsWith(".map"))
    .flatMap((file) => JSON.parse(readFileSync(path.join(folder, file), "utf8")).sources);
}

/** `sources` are relative to the repository. Finding `entry` among them proves that they are. */
function expectOnlyProductCode(build, sources, entry) {
  if (!sources.includes(entry)) throw new PlainError(`The ${build} build lacks ${entry}.`);
  const strays = sources.filter((source) =>
    /^(dev|test)\/|^node_modules\/oddjaunt-dev/.test(source),
  );
  if (strays.length > 0) throw new PlainError(`The ${build} build holds ${strays.join(", ")}.`);
  console.log(`${build}: ${sources.length} source files, none from dev/ or test/`);
}

async function checkApp() {
  const folder = await exportApp(ROOT, [
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    "--source-maps",
    // Hermes's compiler isn't published for every processor.
    "--no-bytecode",
  ]);
  for (const platform of PLATFORMS) {
    const sources = sourcesOf(path.join(folder, "_expo/static/js", platform));
    expectOnlyProductCode(
      platform,
      sources.map((source) => source.replace(/^\//, "")),
      "App.tsx",
    );
  }
}

async function checkFunctions() {
  await run(["sh", "-c", deployment.predeploy]);
  const source = path.join(ROOT, deployment.source);
  const sources = sourcesOf(path.join(source, "lib"));
  expectOnlyProductCode(
    "functions",
    sources.map((file) => path.join("functions/lib", file)),
    "functions/src/index.ts",
  );

  // As a deploy does: upload the folder alone, install its own dependencies, and load it.
  const cwd = await scratchFolder();
  const isUploaded = (file) => !deployment.ignore.includes(path.basename(file));
  cpSync(source, cwd, { recursive: true, filter: isUploaded });
  await run(["npm", "install", "--omit=dev", "--prefer-offline", "--no-audit", "--no-fund"], {
    cwd,
  });
  const listFunctions = `
    const names = Object.keys(require("./"));
    require("node:assert").ok(names.length > 0, "The build exports no functions.");
    console.log("functions: " + names.length + " load from their folder alone");`;
  await run(["node", "--eval", listFunctions], {
    cwd,
    env: { GCLOUD_PROJECT: "demo-release", METADATA_SERVER_DETECTION: "none" },
  });
}

runCommand(async () => {
  await checkFunctions();
  await checkApp();
});
