import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type Instant, wallClock } from "../../../domain/time";
import { describeDay } from "../../utils/wording";
import { Chip, ChipRow, Section } from "../ui";

export interface SlotOption {
  id: string;
  startsAt: Instant;
  seatsLeft: number;
}

interface SlotPickerProps {
  options: SlotOption[];
  selected: SlotOption;
  timeZone: string;
  now: Instant;
  onPick(option: SlotOption): void;
}

export function SlotPicker({ options, selected, timeZone, now, onPick }: SlotPickerProps) {
  const { t } = useTranslation();
  const selectedDay = wallClock(selected.startsAt, timeZone).day;
  const dated = options.map((option) => ({ ...option, ...wallClock(option.startsAt, timeZone) }));
  // A day's chip stands for its first open time, or failing that its first.
  const days = dated.filter((option) => {
    const sameDay = dated.filter(({ day }) => day === option.day);
    return option === (sameDay.find(({ seatsLeft }) => seatsLeft > 0) ?? sameDay[0]);
  });

  return (
    <Section title={t("booking.when")}>
      <ChipRow startAt={days.findIndex(({ day }) => day === selectedDay)}>
        {days.map((option) => (
          <Chip
            key={option.day}
            label={describeDay(option.startsAt, timeZone, now)}
            isSelected={option.day === selectedDay}
            onPress={() => onPick(option)}
          />
        ))}
      </ChipRow>
      <View className="flex-row flex-wrap gap-2">
        {dated
          .filter(({ day }) => day === selectedDay)
          .map(({ time, ...option }) => (
            <Chip
              key={option.id}
              label={t(option.seatsLeft > 0 ? "booking.slotOpen" : "booking.slotSoldOut", {
                time,
                count: option.seatsLeft,
              })}
              isSelected={option.id === selected.id}
              disabled={option.seatsLeft === 0}
              onPress={() => onPick(option)}
            />
          ))}
      </View>
    </Section>
  );
}
