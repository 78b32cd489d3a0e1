import { randomUUID } from "node:crypto";
import type { Account, Role } from "../../domain/accounts/account";
import type { HostProfile } from "../../domain/accounts/hostProfile";
import type { Instant } from "../../domain/time";
import { rebuildFeedIndex } from "../../functions/src/feed/rebuildFeedIndex";
import type { Backend } from "../../functions/src/platform/backend";
import * as collections from "../../functions/src/platform/collections";
import logins from "../accounts.json";
import { SAMPLE_CITIES } from "../catalogue";
import type { SampleCity } from "../catalogue/types";
import { addMissing } from "./addMissing";
import { seedCoupons } from "./coupons";
import { withSampleVideo } from "./listings";
import { createLogin } from "./logins";
import { comingSlots } from "./slots";
import { stableId, stableNumber } from "./stable";

const LOGIN_NAMES: Record<string, string> = { traveller: "Robin Vale", curator: "Noor Haddad" };

const livingIn = ({ name, lat, lon }: SampleCity) => ({
  homeCity: name,
  homeLat: lat,
  homeLon: lon,
});

/** Returns each login's id by its name. A deleted login comes back under a new id. */
async function seedLogins(backend: Backend): Promise<Map<string, string>> {
  const [home] = SAMPLE_CITIES;
  const firstHost = home?.hosts[0];
  if (!firstHost) throw new Error("The sample catalogue has no host.");

  const ids = new Map<string, string>();
  for (const { email, password, role } of logins) {
    const displayName = LOGIN_NAMES[role] ?? firstHost.name;
    const [existing] = (await backend.auth.getUsers([{ email }])).users;
    const id = existing?.uid ?? randomUUID();
    ids.set(displayName, id);
    if (existing) continue;
    const account = { id, email, displayName, role: role as Role, createdAt: backend.now() };
    await createLogin(backend, { ...account, ...livingIn(home) }, password);
  }
  return ids;
}

function sampleHosts(city: SampleCity, loginIds: Map<string, string>, now: Instant) {
  return city.hosts.map(({ name, bio }): { account: Account; profile: HostProfile } => {
    const id = loginIds.get(name) ?? stableId(`${name} of ${city.name}`);
    const email = `${id}@oddjaunt.test`;
    return {
      account: { id, email, displayName: name, role: "host", ...livingIn(city), createdAt: now },
      profile: { userId: id, name, bio, avatarUrl: "", verified: true },
    };
  });
}

function sampleListings(city: SampleCity, hosts: { profile: HostProfile }[], now: Instant) {
  const { currency, timeZone, languages } = city;
  return city.listings.map(({ host, scene, startTimes, ...content }) => {
    const id = stableId(`${content.title} in ${city.name}`);
    const profile = hosts[host]?.profile;
    if (!profile) throw new Error(`"${content.title}" names a host that ${city.name} lacks.`);
    const { experience, video } = withSampleVideo(
      {
        ...content,
        id,
        currency,
        timeZone,
        languages,
        status: "approved",
        revision: 1,
        paidBookings: stableNumber(`bookings of ${id}`, 60),
        createdAt: now,
      },
      profile,
      scene,
    );
    return { experience, video, slots: comingSlots(experience, startTimes, now) };
  });
}

/** Adds whatever sample data is missing, such as the coming days' slots, and changes nothing else. */
export async function seed(backend: Backend): Promise<void> {
  const { db } = backend;
  const now = backend.now();
  const loginIds = await seedLogins(backend);
  const cities = SAMPLE_CITIES.map((city) => ({ city, hosts: sampleHosts(city, loginIds, now) }));
  const hosts = cities.flatMap(({ hosts }) => hosts);
  const listings = cities.flatMap(({ city, hosts }) => sampleListings(city, hosts, now));

  const byId = ({ id }: { id: string }) => id;
  await Promise.all([
    addMissing(
      collections.users(db),
      hosts.map(({ account }) => account),
      byId,
    ),
    addMissing(
      collections.hostProfiles(db),
      hosts.map(({ profile }) => profile),
      ({ userId }) => userId,
    ),
    addMissing(
      collections.experiences(db),
      listings.map(({ experience }) => experience),
      byId,
    ),
    addMissing(
      collections.videos(db),
      listings.map(({ video }) => video),
      byId,
    ),
    addMissing(
      collections.slots(db),
      listings.flatMap(({ slots }) => slots),
      byId,
    ),
    seedCoupons(backend),
  ]);
  await rebuildFeedIndex(backend);
}
