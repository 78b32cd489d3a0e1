import type { Position } from "../../../domain/distance";
import { findNearby, type NearbyEntry } from "../../../domain/feed/nearby";
import type { Backend } from "../platform/backend";
import { feedCells } from "./feedCells";

/** What the feed would show at this position, nearest first. */
export async function nearbyEntries({ db }: Backend, position: Position): Promise<NearbyEntry[]> {
  async function readCells(cellIds: string[]) {
    const cells = await Promise.all(cellIds.map((cellId) => feedCells(db).doc(cellId).get()));
    return cells.flatMap((cell) => cell.data() ?? []);
  }

  return (await findNearby(readCells, position)).entries;
}
