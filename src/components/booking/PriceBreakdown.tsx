import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Price } from "../../../domain/booking/price";
import { formatMoney } from "../../../domain/money";
import { Card, Text } from "../ui";

interface PriceBreakdownProps {
  price: Price;
  guests: number;
  couponCode?: string;
}

export function PriceBreakdown({ price, guests, couponCode }: PriceBreakdownProps) {
  const { t } = useTranslation();
  const money = (minor: number) => formatMoney(minor, price.currency);
  const perGuest = {
    price: money(price.subtotalMinor / guests),
    guests: t("common.guests", { count: guests }),
  };

  return (
    <Card className="gap-2 p-4">
      <Line label={t("booking.subtotal", perGuest)} amount={money(price.subtotalMinor)} />
      {couponCode ? (
        <Line
          color="good"
          label={t("booking.couponLine", { code: couponCode })}
          amount={`−${money(price.discountMinor)}`}
        />
      ) : null}
      <View className="h-px bg-line" />
      <Line variant="title" label={t("booking.total")} amount={money(price.totalMinor)} />
    </Card>
  );
}

function Line({
  label,
  amount,
  ...look
}: {
  label: string;
  amount: string;
  variant?: "title";
  color?: "good";
}) {
  return (
    <View accessible className="flex-row justify-between gap-3">
      <Text {...look} className="flex-1">
        {label}
      </Text>
      <Text {...look}>{amount}</Text>
    </View>
  );
}
