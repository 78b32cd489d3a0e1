import { useTranslation } from "react-i18next";
import { ExperienceList } from "../../components/cards/ExperienceList";
import { DraftDays } from "../../components/mood/DraftDays";
import { Reply } from "../../components/mood/Reply";
import { TripWishFields } from "../../components/mood/TripWishFields";
import { Button, Card, Notice, Screen, ScreenBody, ScreenFooter } from "../../components/ui";
import { useTripPlan } from "../../hooks/mood/useTripPlan";
import type { ScreenProps } from "../../types/navigation";
import { DestinationRow } from "./DestinationRow";

export function PlanTripScreen({ navigation, route }: ScreenProps<"PlanTrip">) {
  const { t } = useTranslation();
  const { draft, ...plan } = useTripPlan(route.params?.mood);
  const open = (experienceId: string) => navigation.navigate("Experience", { experienceId });

  function save() {
    const itineraryId = draft && plan.save(draft);
    if (itineraryId) navigation.replace("Itinerary", { itineraryId });
  }

  if (!draft) {
    return (
      <Screen key="form" title={t("mood.plan.title")}>
        <ScreenBody>
          <Card>
            <DestinationRow />
          </Card>
          <TripWishFields control={plan.control} today={plan.today} />
        </ScreenBody>
        <ScreenFooter>
          <Notice message={plan.failure?.message} />
          <Button
            icon="zap"
            label={t("mood.plan.draft")}
            isBusy={plan.isBusy}
            onPress={plan.submit}
          />
        </ScreenFooter>
      </Screen>
    );
  }

  const hasStops = draft.answer.stops.length > 0;
  return (
    <Screen key="draft" title={t("mood.plan.title")}>
      <ScreenBody>
        <Reply answer={draft.answer} />
        {hasStops ? (
          <>
            <Notice tone="action" message={t("mood.plan.notBooked")} />
            <DraftDays days={draft.days} onOpen={open} />
          </>
        ) : (
          <ExperienceList experiences={draft.answer.cards} onOpen={open} />
        )}
      </ScreenBody>
      <ScreenFooter>
        {hasStops && <Button label={t("mood.plan.save")} onPress={save} />}
        <Button variant="outline" label={t("mood.plan.change")} onPress={plan.discard} />
      </ScreenFooter>
    </Screen>
  );
}
