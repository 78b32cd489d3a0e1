import { useTranslation } from "react-i18next";
import { liveExperience } from "../../api/experiences";
import { Button, EmptyState, Loadable, Screen } from "../../components/ui";
import { useLive } from "../../hooks/useLive";
import type { ScreenProps } from "../../types/navigation";
import { ExperienceDetail } from "./ExperienceDetail";

export function ExperienceScreen({ route, navigation }: ScreenProps<"Experience">) {
  const { t } = useTranslation();
  const experience = useLive(liveExperience(route.params.experienceId));
  if (experience.data)
    return <ExperienceDetail key={experience.data.id} experience={experience.data} />;

  return (
    <Screen title={t("experience.title")}>
      <Loadable remote={experience}>
        {() => (
          <EmptyState
            icon="compass"
            title={t("experience.gone")}
            detail={t("experience.goneDetail")}
          >
            <Button
              label={t("experience.backToFeed")}
              onPress={() => navigation.popTo("Tabs", { screen: "Feed" })}
            />
          </EmptyState>
        )}
      </Loadable>
    </Screen>
  );
}
