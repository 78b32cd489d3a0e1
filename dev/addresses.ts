import { type Ports, portsShiftedBy, PROJECT_ID } from "./ports";
import { PlainError } from "./runner/lifetime";

export const LOOPBACK = "127.0.0.1";

const REGION = "us-central1";
const MAX_SHIFT = 50_000;

/** How far this process's stack is from the default ports. */
export function portShift(): number {
  const shift = Number(process.env.ODDJAUNT_PORT_SHIFT ?? 0);
  if (Number.isInteger(shift) && shift >= 0 && shift <= MAX_SHIFT) return shift;
  throw new PlainError(`ODDJAUNT_PORT_SHIFT must be a whole number from 0 to ${MAX_SHIFT}.`);
}

export const portOf = (server: keyof Ports) => portsShiftedBy(portShift())[server];
export const urlOf = (server: keyof Ports) => `http://${LOOPBACK}:${portOf(server)}`;

export function functionUrl(name: string): string {
  return `${urlOf("functions")}/${PROJECT_ID}/${REGION}/${name}`;
}

/** Points firebase-admin, here and in every process started from here, at the emulators. */
export function pointAdminAtEmulators(): void {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${portOf("firestore")}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${portOf("auth")}`;
  // Without this, Google's libraries probe for a cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = "none";
}
