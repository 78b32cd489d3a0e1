import { useTranslation } from "react-i18next";
import { type Mood, MOODS } from "../../../domain/mood/recommendation";
import { Chip } from "../ui";

interface MoodChipsProps {
  selected: Mood | undefined;
  onPick(mood: Mood): void;
}

export function MoodChips({ selected, onPick }: MoodChipsProps) {
  const { t } = useTranslation();
  return MOODS.map((mood) => (
    <Chip
      key={mood}
      label={t(`mood.moods.${mood}`)}
      isSelected={mood === selected}
      onPress={() => onPick(mood)}
    />
  ));
}
