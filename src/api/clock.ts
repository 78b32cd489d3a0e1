import { readClock } from "../../domain/accounts/account";
import { call } from "./call";

/** What to add to the phone's time to get the server's, right to within one trip over the network. */
export async function measureClockSkew(): Promise<number> {
  const { now } = await call(readClock, {});
  return now - Date.now();
}
