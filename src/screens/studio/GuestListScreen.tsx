import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import { isGoingAhead, seatsLeft, type Slot } from "../../../domain/catalogue/slot";
import { formatMoment } from "../../../domain/time";
import { liveSlot } from "../../api/dates";
import { PagedList } from "../../components/lists/PagedList";
import { GuestCard } from "../../components/studio/GuestCard";
import {
  Button,
  Card,
  EmptyState,
  FactRow,
  Loadable,
  Notice,
  Screen,
  ScreenFooter,
  Section,
  Text,
} from "../../components/ui";
import { useDateDeletion } from "../../hooks/studio/useDateForms";
import { useGuests } from "../../hooks/studio/useGuests";
import { useLive } from "../../hooks/useLive";
import { useNow } from "../../hooks/useNow";
import type { ScreenProps } from "../../types/navigation";
import { describeSeats } from "../../utils/seatWording";
import { describeZone } from "../../utils/wording";
import { CallOffSheet, ResizeSheet } from "./DateSheets";
import { OwnListing } from "./OwnListing";

export function GuestListScreen({ route }: ScreenProps<"GuestList">) {
  const { t } = useTranslation();
  return (
    <Screen title={t("studio.date.title")}>
      <Loadable remote={useLive(liveSlot(route.params.slotId))}>
        {(slot) =>
          slot ? (
            <OwnListing id={slot.experienceId}>
              {(listing) => <GuestList key={slot.id} slot={slot} listing={listing} />}
            </OwnListing>
          ) : (
            <EmptyState icon="calendar" title={t("studio.date.gone")} />
          )
        }
      </Loadable>
    </Screen>
  );
}

function GuestList({ slot, listing }: { slot: Slot; listing: Experience }) {
  const { t } = useTranslation();
  const now = useNow();
  const guests = useGuests(slot);
  const deletion = useDateDeletion(slot.id);
  const [sheet, setSheet] = useState<"resize" | "callOff">();
  const closeSheet = () => setSheet(undefined);
  const isOn = isGoingAhead(slot, now);
  const isEmpty = seatsLeft(slot, now) === slot.capacity;

  const header = (
    <View className="gap-3">
      <Card>
        <Text variant="heading">{listing.title}</Text>
        <FactRow
          icon="calendar"
          title={formatMoment(slot.startsAt, listing.timeZone)}
          detail={describeZone(listing.timeZone)}
        />
        <FactRow
          icon="users"
          title={describeSeats(slot, now)}
          detail={isOn ? t("studio.date.resize") : undefined}
          onPress={isOn ? () => setSheet("resize") : undefined}
        />
      </Card>
      <Notice
        tone="caution"
        message={
          slot.callOffReason && t("studio.date.calledOffBecause", { reason: slot.callOffReason })
        }
      />
      <Section title={t("studio.date.bookings")} />
    </View>
  );

  return (
    <>
      <PagedList
        paged={guests}
        keyOf={({ reference }) => reference}
        header={header}
        empty={<Text color="muted">{t("studio.date.noBookings")}</Text>}
      >
        {(entry) => <GuestCard entry={entry} />}
      </PagedList>
      {slot.startsAt > now && (
        <ScreenFooter>
          <Notice message={deletion.failure?.message} />
          {isEmpty ? (
            <Button
              variant="dangerPlain"
              icon="trash-2"
              label={t("studio.date.delete")}
              isBusy={deletion.isBusy}
              onPress={deletion.run}
            />
          ) : (
            <>
              <Button
                variant="outline"
                label={t("studio.date.callOff")}
                isBusy={!isOn}
                onPress={() => setSheet("callOff")}
              />
              <Text variant="small" color="muted" className="text-center">
                {t("studio.date.undeletable")}
              </Text>
            </>
          )}
        </ScreenFooter>
      )}
      {sheet === "resize" && <ResizeSheet slot={slot} onClose={closeSheet} />}
      {sheet === "callOff" && <CallOffSheet slot={slot} onClose={closeSheet} />}
    </>
  );
}
