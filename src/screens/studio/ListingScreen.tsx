import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import { liveDatesOf, type Period, PERIODS } from "../../api/dates";
import { PagedList } from "../../components/lists/PagedList";
import { DateCard } from "../../components/studio/DateCard";
import { Button, Chip, Screen, ScreenFooter, Section, Text } from "../../components/ui";
import { useLivePages } from "../../hooks/useLivePages";
import { useNow } from "../../hooks/useNow";
import type { ScreenProps } from "../../types/navigation";
import { describeZone } from "../../utils/wording";
import { AddDatesSheet } from "./AddDatesSheet";
import { ListingOverview } from "./ListingOverview";
import { OwnListing } from "./OwnListing";

export function ListingScreen({ route }: ScreenProps<"Listing">) {
  const { t } = useTranslation();
  return (
    <Screen title={t("studio.listing.title")}>
      <OwnListing id={route.params.experienceId}>
        {(listing) => <ListingDates listing={listing} />}
      </OwnListing>
    </Screen>
  );
}

function ListingDates({ listing }: { listing: Experience }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [period, setPeriod] = useState<Period>("upcoming");
  const [isAdding, setIsAdding] = useState(false);
  const dates = useLivePages((size) => liveDatesOf(listing.id, period, now, size));

  const header = (
    <View className="gap-6">
      <ListingOverview listing={listing} />
      <Section title={t("studio.dates.title")}>
        <View className="flex-row items-center gap-2">
          {PERIODS.map((name) => (
            <Chip
              key={name}
              label={t(`studio.dates.${name}`)}
              isSelected={name === period}
              onPress={() => setPeriod(name)}
            />
          ))}
          <Text variant="small" color="muted" className="flex-1 text-right">
            {describeZone(listing.timeZone)}
          </Text>
        </View>
      </Section>
    </View>
  );

  return (
    <>
      <PagedList
        paged={dates}
        keyOf={({ id }) => id}
        header={header}
        empty={<Text color="muted">{t(`studio.dates.none.${period}`)}</Text>}
      >
        {(slot) => (
          <DateCard
            slot={slot}
            timeZone={listing.timeZone}
            now={now}
            onPress={() => navigation.navigate("GuestList", { slotId: slot.id })}
          />
        )}
      </PagedList>
      <ScreenFooter>
        <Button icon="plus" label={t("studio.dates.add")} onPress={() => setIsAdding(true)} />
      </ScreenFooter>
      {isAdding && <AddDatesSheet listing={listing} onClose={() => setIsAdding(false)} />}
    </>
  );
}
