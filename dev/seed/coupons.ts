import type { Campaign } from "../../domain/coupons/coupon";
import { shiftDay, wallClock } from "../../domain/time";
import type { Backend } from "../../functions/src/platform/backend";
import { collectionOf } from "../../functions/src/platform/collections";
import { wholeDays } from "../../functions/src/platform/zonedTime";
import { addMissing } from "./addMissing";

type SampleCoupon = Pick<Campaign, "code" | "kind" | "value"> &
  Partial<Campaign> & { summary: string; lastsDays?: number };

export const SAMPLE_COUPONS: SampleCoupon[] = [
  { code: "JAUNT20", summary: "20% off anything", kind: "percent", value: 20, perUserLimit: 10 },
  {
    code: "NIGHTOWL",
    summary: "20% off Nocturism bookings of €30 or more, up to €15",
    kind: "percent",
    value: 20,
    currency: "EUR",
    minSubtotalMinor: 3000,
    maxDiscountMinor: 1500,
    categories: ["nocturism"],
  },
  { code: "TOKYO1000", summary: "¥1,000 off", kind: "fixed", value: 1000, currency: "JPY" },
  {
    code: "FIRSTFREE",
    summary: "a first booking for free",
    kind: "percent",
    value: 100,
    firstBookingOnly: true,
  },
  { code: "TOOLATE", summary: "has expired", kind: "percent", value: 30, lastsDays: -1 },
];

export async function seedCoupons({ db, now }: Backend): Promise<void> {
  const timeZone = "Europe/Lisbon";
  const today = wallClock(now(), timeZone).day;
  const campaigns = SAMPLE_COUPONS.map(({ summary, lastsDays = 365, ...terms }): Campaign => ({
    active: true,
    maxUses: 200,
    usedCount: 0,
    perUserLimit: 1,
    minSubtotalMinor: 0,
    timeZone,
    ...wholeDays(shiftDay(today, -7), shiftDay(today, lastsDays), timeZone),
    ...terms,
  }));
  await addMissing(collectionOf<Campaign>(db, "coupons"), campaigns, ({ code }) => code);
}
