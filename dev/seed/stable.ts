import { createHash } from "node:crypto";

const digest = (name: string) => createHash("sha256").update(name).digest();

/** The same UUID for the same name, so that seeding twice finds what it made before. */
export function stableId(name: string): string {
  return digest(name)
    .toString("hex", 0, 15)
    .replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, "$1-$2-4$3-8$4-$5");
}

/** The same whole number below `limit` for the same name. */
export function stableNumber(name: string, limit: number): number {
  return digest(name).readUInt32BE() % limit;
}
