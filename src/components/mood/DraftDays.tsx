import { useTranslation } from "react-i18next";
import { formatDay } from "../../../domain/time";
import type { DraftDay } from "../../types/mood";
import { ExperienceCard } from "../cards/ExperienceCard";
import { Section, Text } from "../ui";

interface DraftDaysProps {
  days: DraftDay[];
  onOpen(experienceId: string): void;
}

export function DraftDays({ days, onOpen }: DraftDaysProps) {
  const { t } = useTranslation();
  return days.map(({ date, stops }, index) => (
    <Section key={date} title={t("mood.plan.day", { number: index + 1, date: formatDay(date) })}>
      {stops.length === 0 && <Text color="muted">{t("mood.plan.freeDay")}</Text>}
      {stops.map(({ experience, time, zone }) => (
        <ExperienceCard
          key={experience.id}
          experience={experience}
          onPress={() => onOpen(experience.id)}
        >
          <Text variant="smallStrong">{t("mood.plan.startsAt", { time, zone })}</Text>
        </ExperienceCard>
      ))}
    </Section>
  ));
}
