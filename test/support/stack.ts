import { portsShiftedBy } from "../../dev/ports";

/** The ports of the stack under test. `npm test` starts it and sets the shift. */
export const ports = portsShiftedBy(Number(process.env.ODDJAUNT_PORT_SHIFT ?? 0));

process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${ports.auth}`;
// Without this, firebase-admin probes for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = "none";
