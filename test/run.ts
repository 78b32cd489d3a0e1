import { PlainError, runCommand } from "../dev/runner/lifetime";
import { succeeds } from "../dev/runner/programs";
import { startStack } from "../dev/runner/stack";
import { launchOptions } from "./support/chromium";

const TEST_SHIFT = "20000";

const jest =
  (...projects) =>
  (filter) => ["jest", ...filter, "--selectProjects", ...projects];

/** In the order they run, quickest first, with the parts of the stack that each needs. */
const KINDS = [
  { name: "unit", command: jest("unit") },
  { name: "screens", command: jest("ios", "android") },
  { name: "rules", command: jest("rules"), needs: "data" },
  { name: "functions", command: jest("functions"), needs: "data" },
  { name: "e2e", command: (filter) => ["playwright", "test", ...filter], needs: "all" },
];

runCommand(async () => {
  const [only, ...filter] = process.argv.slice(2);
  const kinds = KINDS.filter(({ name }) => !only || name === only);
  if (kinds.length === 0) {
    throw new PlainError(`Usage: npm test -- [${KINDS.map(({ name }) => name).join("|")}] [file]`);
  }
  process.env.ODDJAUNT_PORT_SHIFT ??= TEST_SHIFT;
  const parts = kinds.at(-1).needs;
  // Says at once, not minutes in, that Chromium is missing.
  if (parts === "all") launchOptions();

  let stack;
  const failed = [];
  for (const { name, command, needs } of kinds) {
    if (needs) await (stack ??= startStack({ parts }));
    console.log(`\nRunning the ${name} tests…`);
    if (!(await succeeds(command(filter)))) failed.push(name);
  }
  if (failed.length > 0) throw new PlainError(`\nFailed: ${failed.join(", ")}`);
  console.log(`\nPassed: ${kinds.map(({ name }) => name).join(", ")}`);
});
