import { DAY, shiftDay, wallClock } from "../../domain/time";
import { planTrip } from "../../functions/src/mood/planTrip";
import { instantOf } from "../../functions/src/platform/zonedTime";
import { addListed } from "../support/listings";
import { openModelBackend } from "../support/modelBackend";
import { anAccount } from "../support/models";
import { addSlot } from "../support/records";

const timeZone = "Asia/Tokyo";
const TOKYO = { lat: 35.68, lon: 139.76 };
const startDate = wallClock(Date.now() + 5 * DAY, timeZone).day;

let backend;
beforeEach(() => void (backend = openModelBackend()));
afterEach(() => backend.close());

const plan = (fields = {}) =>
  backend.call(planTrip, anAccount(), { ...TOKYO, startDate, days: 2, mood: "chill", ...fields });

/** A two-hour experience with one slot, on a day of the trip by Tokyo's clock. */
async function offer(dayIndex, time, slot = {}, listing = {}) {
  const [{ id }] = await addListed(backend, [{ ...TOKYO, timeZone, tags: ["chill"], ...listing }]);
  const startsAt = instantOf({ day: shiftDay(startDate, dayIndex), time }, timeZone);
  return addSlot(backend, { experienceId: id, startsAt, ...slot });
}

test("drafts only what has an open slot, on its day by the venue's calendar", async () => {
  const lapsedHold = { booked: 4, holds: { old: { guests: 4, heldUntil: backend.now() } } };
  const open = [
    await offer(0, "00:30"),
    await offer(0, "15:00", lapsedHold),
    await offer(1, "23:30"),
  ];
  await offer(-1, "20:00");
  await offer(2, "06:00");
  await offer(1, "10:00", { booked: 4 });
  await offer(1, "14:00", { callOffReason: "Storm" });

  const { source, stops } = await plan();

  expect(source).toBe("model");
  expect(stops).toMatchObject(
    [0, 0, 1].map((dayIndex, rank) => ({ dayIndex, slotId: open[rank].id })),
  );
  expect(JSON.parse(backend.heard[0][1].content).experiences).toHaveLength(3);
});

test("finds an open slot beyond the 60 nearest experiences", async () => {
  await addListed(backend, Array(70).fill(TOKYO));
  const slot = await offer(0, "15:00", {}, { lat: TOKYO.lat + 0.1 });
  expect((await plan()).stops).toMatchObject([{ slotId: slot.id }]);
});

test("a model that repeats, invents and double-books still gives a possible trip", async () => {
  const { experienceId, startsAt } = await offer(
    0,
    "10:00",
    {},
    { tags: ["chill", "calm", "[model:invent]"] },
  );
  await addSlot(backend, { experienceId, startsAt: startsAt + DAY });
  await offer(0, "11:00");

  expect(await plan()).toMatchObject({
    recommendedIds: [experienceId],
    stops: [{ experienceId, startsAt }],
  });
});

test("finds the slots of all 60 candidates", async () => {
  await addListed(backend, Array(59).fill(TOKYO));
  const { id } = await offer(6, "12:00", {}, { lat: 35.8 });
  expect((await plan({ days: 7 })).stops).toMatchObject([{ slotId: id, dayIndex: 6 }]);
});

test("a failed model gives the fallback and the favourites", async () => {
  const quiet = await offer(0, "10:00", {}, { tags: ["[model:broken]"], paidBookings: 1 });
  const popular = await offer(9, "10:00", {}, { paidBookings: 8 });

  expect(await plan()).toEqual({
    source: "favourites",
    reply: "My brain's buffering. Here are some crowd favourites.",
    recommendedIds: [popular.experienceId, quiet.experienceId],
    stops: [],
  });
});

test("says whether the place or the dates are the trouble", async () => {
  expect(await plan()).toMatchObject({ source: "nothingNearby", stops: [] });
  await offer(9, "10:00");
  expect(await plan()).toMatchObject({ source: "nothingOpen", stops: [] });
  expect(backend.heard).toEqual([]);
});

test.each([
  ["days", 0],
  ["days", 8],
  ["days", 1.5],
  ["startDate", "2099-02-30"],
  ["startDate", shiftDay(startDate, -8)],
  ["mood", undefined],
])("refuses %s: %j", async (field, value) => {
  await expect(plan({ [field]: value })).rejects.toMatchObject({
    reason: "invalid-input",
    facts: { field },
  });
});
