import { useTranslation } from "react-i18next";
import type { Experience } from "../../../domain/catalogue/experience";
import { languageName } from "../../constants/languages";
import { describeDuration } from "../../utils/wording";
import { Card, FactRow } from "../ui";

export function ExperienceFacts({ experience }: { experience: Experience }) {
  const { t } = useTranslation();
  const { durationMin, languages, cancelHoursBefore } = experience;
  const cancellation =
    cancelHoursBefore === 0
      ? t("experience.cancelUntilStart")
      : t("experience.cancelUntil", { notice: describeDuration(cancelHoursBefore * 60) });
  return (
    <Card>
      <FactRow
        icon="clock"
        title={describeDuration(durationMin)}
        detail={t("experience.duration")}
      />
      <FactRow
        icon="globe"
        title={languages.map(languageName).join(", ")}
        detail={t("experience.languages")}
      />
      <FactRow icon="rotate-ccw" title={cancellation} detail={t("experience.cancelDetail")} />
    </Card>
  );
}
