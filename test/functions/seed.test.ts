import logins from "../../dev/accounts.json";
import { SAMPLE_CITIES } from "../../dev/catalogue";
import { seed } from "../../dev/seed";
import { isOpen, seatsLeft } from "../../domain/catalogue/slot";
import { DAY, wallClock } from "../../domain/time";
import { experiences, slots } from "../../functions/src/platform/collections";
import { openBackend } from "../support/backend";

const backend = openBackend();
const all = async (collection) => (await collection(backend.db).get()).docs.map((d) => d.data());

beforeAll(() => seed(backend));
afterAll(() => backend.close());

it("gives each test login its role, and the host some listings", async () => {
  const hostIds = (await all(experiences)).map(({ hostId }) => hostId);
  for (const { email, role } of logins) {
    const { uid, customClaims } = await backend.auth.getUserByEmail(email);
    expect(customClaims).toEqual({ role });
    expect(hostIds.includes(uid)).toBe(role === "host");
  }
});

it("gives every listing open slots at its local times, with some nearly full or sold out", async () => {
  const [listed, dates] = await Promise.all([all(experiences), all(slots)]);
  for (const { timeZone, listings } of SAMPLE_CITIES) {
    for (const { title, startTimes } of listings) {
      const { id } = listed.find((item) => item.title === title && item.timeZone === timeZone);
      const own = dates.filter((slot) => slot.experienceId === id);
      expect(own.some((slot) => isOpen(slot, backend.now()))).toBe(true);
      const times = own.map((slot) => wallClock(slot.startsAt, timeZone).time);
      expect(new Set(times)).toEqual(new Set(startTimes));
    }
  }
  const seats = dates.map((slot) => seatsLeft(slot, backend.now()));
  expect(seats).toEqual(expect.arrayContaining([0, 1, 2]));
});

it("tops up the slots on a later run and keeps what was changed", async () => {
  const latest = async () => (await all(slots)).sort((a, b) => b.startsAt - a.startsAt)[0];
  const slot = await latest();
  await slots(backend.db).doc(slot.id).update({ capacity: 99 });
  await experiences(backend.db).doc(slot.experienceId).update({ title: "Renamed" });

  backend.advance(2 * DAY);
  await seed(backend);

  expect((await latest()).startsAt).toBeGreaterThan(slot.startsAt);
  expect((await slots(backend.db).doc(slot.id).get()).get("capacity")).toBe(99);
  expect((await experiences(backend.db).doc(slot.experienceId).get()).get("title")).toBe("Renamed");
});
