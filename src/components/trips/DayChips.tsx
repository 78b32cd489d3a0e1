import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type Day, formatDay } from "../../../domain/time";
import { Chip } from "../ui";

interface DayChipsProps {
  dates: Day[];
  selectedIndex: number;
  onPick(dayIndex: number): void;
}

export function DayChips({ dates, selectedIndex, onPick }: DayChipsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {dates.map((date, index) => (
        <Chip
          key={date}
          label={t("trips.day", { number: index + 1, date: formatDay(date) })}
          isSelected={index === selectedIndex}
          onPress={() => onPick(index)}
        />
      ))}
    </View>
  );
}
