import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { stripVTControlCharacters } from "node:util";
import { MINUTE } from "../../domain/time";
import { onShutdown, PlainError, shutDownWith, shuttingDown } from "./lifetime";

export const ROOT = path.resolve(__dirname, "../..");

/** The Firebase CLI waits up to a minute for running functions. */
const TIME_TO_STOP = 2 * MINUTE;

type Command = [program: string, ...args: string[]];

interface ProgramOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/** Each program leads a process group, so that it hears of Ctrl-C once, from here, in its turn. */
function launch(
  [program, ...args]: Command,
  options: ProgramOptions,
  output: "inherit" | "pipe",
): ChildProcess {
  shuttingDown.throwIfAborted();
  const child = spawn(program, args, {
    cwd: options.cwd ?? ROOT,
    env: { ...process.env, ...options.env },
    stdio: ["ignore", output, output],
    detached: true,
  });
  const exited = new Promise((resolve) => child.on("exit", resolve).on("error", resolve));
  const gone = exited.then(() => endGroup(child));
  onShutdown(() => {
    if (child.kill("SIGINT")) setTimeout(() => child.kill("SIGKILL"), TIME_TO_STOP);
    return gone;
  });
  return child;
}

/** Ends any workers that outlived their program. */
function endGroup({ pid }: ChildProcess): void {
  try {
    if (pid) process.kill(-pid, "SIGKILL");
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "ESRCH") throw error;
  }
}

/** Runs a program to its end, showing its output, and says whether it succeeded. */
export async function succeeds(command: Command, options: ProgramOptions = {}): Promise<boolean> {
  const child = launch(command, options, "inherit");
  const [exitCode] = await once(child, "exit");
  return exitCode === 0;
}

interface ServiceOptions extends ProgramOptions {
  /** The line of output which says that it is up. */
  readyLine: RegExp;
  /** Later output is shown, except for lines that match one of these. */
  noise: RegExp[];
}

/** Starts a program that must keep running. What it prints while starting is shown if it fails. */
export function startService(command: Command, { readyLine, noise, ...options }: ServiceOptions) {
  const child = launch(command, options, "pipe");
  let startUpLog: string[] | null = [];

  return new Promise<string>((resolve, reject) => {
    const readLine = (coloured: string) => {
      const line = stripVTControlCharacters(coloured).trimEnd();
      if (!startUpLog) {
        if (line && !noise.some((pattern) => pattern.test(line))) console.log(line);
        return;
      }
      startUpLog.push(line);
      if (!readyLine.test(line)) return;
      resolve(startUpLog.join("\n"));
      startUpLog = null;
    };
    for (const input of [child.stdout, child.stderr]) {
      if (input) createInterface({ input }).on("line", readLine);
    }
    child.on("error", reject).on("close", () => {
      const error = new PlainError([...(startUpLog ?? []), `${command[0]} stopped.`].join("\n"));
      reject(error);
      shutDownWith(error);
    });
  });
}
