import { WORLD_CITIES } from "../../../dev/standIns/photon/cities";
import { distanceKm } from "../../../domain/distance";

/** More than twice the feed's widest radius. */
const SPACING_KM = 450;

const steps = (count, first, step) => Array.from({ length: count }, (_, i) => first + i * step);

const SITES = steps(25, -54.3, 4.5)
  .flatMap((lat) => steps(44, -172.3, 8).map((lon) => ({ lat, lon })))
  .filter((site) =>
    WORLD_CITIES.every(([, , lat, lon]) => distanceKm(site, { lat, lon }) > SPACING_KM),
  );

/** A place out of range of every real city and of the towns that other tests have claimed. */
export async function claimTown({ db }) {
  const counter = db.doc("testTowns/claimed");
  const number = await db.runTransaction(async (transaction) => {
    const count = (await transaction.get(counter)).get("count") ?? 0;
    transaction.set(counter, { count: count + 1 });
    return count;
  });
  return { name: "Testhaven", ...SITES[number % SITES.length] };
}
