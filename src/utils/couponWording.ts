import type { Category } from "../../domain/catalogue/experience";
import type { CouponTerms } from "../../domain/coupons/coupon";
import { formatMoney, formatMoneyShort } from "../../domain/money";
import { type Day, formatDay, wallClock } from "../../domain/time";
import { i18n } from "../i18n";
import type { Failure } from "../types/remote";
import { describeZone } from "./wording";

/** A form has the last day as typed, and a stored coupon has the instant at which it ends. */
type Terms = Omit<CouponTerms, "code" | "validFrom" | "validTo"> &
  ({ lastDay: Day } | Pick<CouponTerms, "validTo">);

const { t } = i18n;

const listCategories = (categories: Category[]) =>
  categories.map((name) => t(`common.categories.${name}`)).join(", ");

/** "20% off", "€5 off". */
export function describeDiscount({
  kind,
  value,
  currency,
}: Pick<CouponTerms, "kind" | "value" | "currency">): string {
  return kind === "fixed" && currency
    ? t("coupon.terms.amountOff", { amount: formatMoneyShort(value, currency) })
    : t("coupon.terms.percentOff", { percent: value });
}

/** "Up to €15 on Nocturism bookings of €30 or more. Once per person. Through 31 Jan 2027, Lisbon time." */
export function describeConditions(terms: Terms): string {
  const { currency, maxDiscountMinor, firstBookingOnly, perUserLimit, timeZone = "UTC" } = terms;
  const bookings = describeCovered(terms);
  const lastDay = "lastDay" in terms ? terms.lastDay : wallClock(terms.validTo, timeZone).day;
  return [
    currency && maxDiscountMinor
      ? t("coupon.terms.upTo", { bookings, amount: formatMoneyShort(maxDiscountMinor, currency) })
      : t("coupon.terms.on", { bookings }),
    firstBookingOnly
      ? t("coupon.terms.firstBookingOnly")
      : t("coupon.terms.perPerson", { count: perUserLimit }),
    t("coupon.terms.through", {
      day: formatDay(lastDay, "d MMM yyyy"),
      zone: describeZone(timeZone),
    }),
  ].join(" ");
}

function describeCovered({
  categories = [],
  experienceIds = [],
  currency,
  minSubtotalMinor,
}: Terms): string {
  const isSelective = experienceIds.length > 0;
  const bookings =
    categories.length > 0
      ? t(`coupon.terms.${isSelective ? "categoryAndSelected" : "category"}Bookings`, {
          categories: listCategories(categories),
        })
      : t(`coupon.terms.${isSelective ? "selected" : "all"}Bookings`);
  if (!currency) return bookings;
  return minSubtotalMinor > 0
    ? t("coupon.terms.atLeast", { bookings, amount: formatMoneyShort(minSubtotalMinor, currency) })
    : t("coupon.terms.inCurrency", { bookings, currency });
}

/** A refusal's message, with the fact that helps where there is one. */
export function describeCouponRefusal({ reason, message, facts }: Failure): string {
  const { currency, timeZone, categories } = facts;
  if (reason === "coupon-not-started" && typeof timeZone === "string") {
    const day = formatDay(wallClock(Number(facts.validFrom), timeZone).day);
    return t("coupon.refused.notStarted", { day, zone: describeZone(timeZone) });
  }
  if (reason === "coupon-below-minimum") {
    return t("coupon.refused.belowMinimum", {
      amount: formatMoney(Number(facts.missingMinor), String(currency)),
    });
  }
  if (reason === "coupon-wrong-currency")
    return t("coupon.refused.wrongCurrency", { currency: String(currency) });
  if (reason === "coupon-not-applicable" && Array.isArray(categories) && categories.length > 0) {
    return t("coupon.refused.wrongCategory", {
      categories: listCategories(categories as Category[]),
    });
  }
  if (reason === "coupon-first-booking-only" && facts.bookingId)
    return t("coupon.refused.heldElsewhere");
  return message;
}
