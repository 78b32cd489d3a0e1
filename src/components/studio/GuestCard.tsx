import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { GuestEntry } from "../../../domain/catalogue/dates";
import { BookingBadge } from "../booking/BookingBadge";
import { Card, Text } from "../ui";

export function GuestCard({ entry: { name, guests, reference, status } }: { entry: GuestEntry }) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        <Text variant="strong">{name}</Text>
        <Text variant="small" color="muted">
          {t("common.guests", { count: guests })} · {reference}
        </Text>
      </View>
      <BookingBadge status={status} />
    </Card>
  );
}
