import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";
import { portOf } from "../addresses";
import type { Ports } from "../ports";
import { PlainError } from "./lifetime";

const PORT_THAT_BROWSERS_BLOCK = 10_080;

/** Returns the program's path. */
export function requireProgram(program: string, remedy: string): string {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  const found = folders.map((folder) => path.join(folder, program)).find(existsSync);
  if (!found) throw new PlainError(`${program} isn't on your PATH. ${remedy}`);
  return found;
}

export async function requireFreePort(server: keyof Ports, host: string): Promise<void> {
  const port = portOf(server);
  if (port === PORT_THAT_BROWSERS_BLOCK) {
    throw new PlainError(`Browsers refuse port ${port}. Choose another ODDJAUNT_PORT_SHIFT.`);
  }
  const probe = createServer().listen(port, host);
  await once(probe, "listening").catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new PlainError(
      `Port ${port} (${server}) is in use. Stop what is using it, or move every port with ODDJAUNT_PORT_SHIFT.`,
    );
  });
  await once(probe.close(), "close");
}
