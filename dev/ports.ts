export const PROJECT_ID = "demo-oddjaunt";

const DEFAULT_PORTS = {
  app: 8081,
  standIns: 8090,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  // The Firebase CLI opens these for itself.
  firestoreSocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export type Ports = typeof DEFAULT_PORTS;

/** One shift moves every port, so that several stacks can run side by side. */
export function portsShiftedBy(shift: number): Ports {
  const shifted = Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + shift]);
  return Object.fromEntries(shifted) as Ports;
}
