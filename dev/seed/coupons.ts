import type { z } from "zod";
import { newCoupon } from "../../domain/couponConsole/inputs";
import { shiftDay, wallClock } from "../../domain/time";
import { newCampaign } from "../../functions/src/coupons/newCampaign";
import { campaigns } from "../../functions/src/coupons/records";
import type { Backend } from "../../functions/src/platform/backend";
import { users } from "../../functions/src/platform/collections";
import { addMissing } from "./addMissing";

interface SampleCoupon extends Partial<z.input<typeof newCoupon>> {
  code: string;
  summary: string;
  lastsDays?: number;
}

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
    note: "After-dark season",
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
  const [curator] = (await users(db).where("role", "==", "curator").limit(1).get()).docs;
  const samples = SAMPLE_COUPONS.map(({ lastsDays = 365, ...terms }) => {
    const days = { firstDay: shiftDay(today, -7), lastDay: shiftDay(today, lastsDays), timeZone };
    const plan = newCoupon.parse({ maxUses: 200, perUserLimit: 1, ...days, ...terms });
    return newCampaign(plan, curator?.id ?? "", now());
  });
  await addMissing(campaigns(db), samples, ({ code }) => code);
}
