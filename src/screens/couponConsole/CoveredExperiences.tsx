import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, FactRow, Loadable, Notice, Section } from "../../components/ui";
import { CATEGORY_LOOKS } from "../../constants/categories";
import { useExperiencesById } from "../../hooks/couponConsole/useExperiencePicker";

/** Lists the approved experiences in `ids`, and counts those that are not approved. */
export function CoveredExperiences({ ids }: { ids: string[] }) {
  const { t } = useTranslation("translation", { keyPrefix: "couponConsole.page" });
  const navigation = useNavigation();
  const approved = useExperiencesById(ids);
  const unlistedCount = approved.data ? ids.length - approved.data.length : 0;
  return (
    <Card>
      <Section title={t("covered")}>
        <Loadable remote={approved}>
          {(experiences) =>
            experiences.map(({ id, title, category, hostName }) => (
              <FactRow
                key={id}
                icon={CATEGORY_LOOKS[category].icon}
                title={title}
                detail={hostName}
                onPress={() => navigation.navigate("Experience", { experienceId: id })}
              />
            ))
          }
        </Loadable>
        {unlistedCount > 0 && (
          <Notice tone="caution" message={t("unlisted", { count: unlistedCount })} />
        )}
      </Section>
    </Card>
  );
}
