import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { cancelDeadlineFor } from "../../../domain/booking/booking";
import { HOLD_DURATION } from "../../../domain/booking/holds";
import type { Experience } from "../../../domain/catalogue/experience";
import { formatMoney } from "../../../domain/money";
import { type Instant, MINUTE } from "../../../domain/time";
import { PriceBreakdown } from "../../components/booking/PriceBreakdown";
import { type SlotOption, SlotPicker } from "../../components/booking/SlotPicker";
import {
  Button,
  Card,
  Notice,
  Poster,
  ScreenBody,
  ScreenFooter,
  Stepper,
  Text,
} from "../../components/ui";
import { useCheckout } from "../../hooks/booking/useCheckout";
import { momentInZone } from "../../utils/bookingWording";
import { describeDuration, describeZone } from "../../utils/wording";
import { CheckoutCoupon } from "./CheckoutCoupon";

interface CheckoutFormProps {
  experience: Experience;
  options: [SlotOption, ...SlotOption[]];
  linkedSlotId?: string;
  now: Instant;
}

export function CheckoutForm({ experience, options, linkedSlotId, now }: CheckoutFormProps) {
  const { t } = useTranslation();
  const checkout = useCheckout(experience, options, linkedSlotId);
  const { slot, guests, coupon, price } = checkout;
  const { timeZone, cancelHoursBefore } = experience;
  const deadline = cancelDeadlineFor(slot.startsAt, cancelHoursBefore);
  const isFree = price.totalMinor === 0;

  return (
    <>
      <ScreenBody>
        <View className="flex-row items-center gap-3">
          <Poster of={experience} className="h-14 w-14 rounded-field" />
          <View className="flex-1">
            <Text variant="strong">{experience.title}</Text>
            <Text variant="small" color="muted">
              {t("booking.summary", {
                duration: describeDuration(experience.durationMin),
                zone: describeZone(timeZone),
              })}
            </Text>
          </View>
        </View>
        <SlotPicker
          options={options}
          selected={slot}
          timeZone={timeZone}
          now={now}
          onPick={checkout.pickSlot}
        />
        <Card className="px-4 py-3">
          <Stepper
            label={t("booking.guests")}
            hint={guests === slot.seatsLeft ? t("booking.allSeatsTaken") : undefined}
            value={guests}
            min={1}
            max={slot.seatsLeft}
            onChange={checkout.setGuests}
          />
        </Card>
        <CheckoutCoupon coupon={coupon} price={price} />
        <PriceBreakdown price={price} guests={guests} couponCode={coupon.terms?.code} />
        {now <= deadline ? (
          <Notice
            tone="neutral"
            icon="rotate-ccw"
            message={t("booking.cancellableUntil", momentInZone(deadline, timeZone))}
          />
        ) : (
          <Notice
            tone="caution"
            message={t("booking.notCancellable", { hours: cancelHoursBefore })}
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Notice message={checkout.problem} />
        <Button
          label={
            isFree
              ? t("booking.bookFree")
              : t("booking.pay", { amount: formatMoney(price.totalMinor, price.currency) })
          }
          isBusy={checkout.isBusy}
          disabled={!checkout.canSubmit}
          onPress={checkout.submit}
        />
        {!isFree && (
          <Text variant="small" color="muted" className="text-center">
            {t("booking.holdPromise", { minutes: HOLD_DURATION / MINUTE })}
          </Text>
        )}
      </ScreenFooter>
    </>
  );
}
