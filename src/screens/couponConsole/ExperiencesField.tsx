import { useTranslation } from "react-i18next";
import type { Experience } from "../../../domain/catalogue/experience";
import { SheetField } from "../../components/fields/SheetField";
import {
  Button,
  Card,
  Field,
  type FieldFrameProps,
  Loadable,
  Notice,
  SwitchRow,
} from "../../components/ui";
import {
  useExperienceSearch,
  useExperiencesById,
} from "../../hooks/couponConsole/useExperiencePicker";

const MOST_SHOWN = 40;

interface Selection {
  value: string[];
  onChange(ids: string[]): void;
  /** Whether the coupon could work on an experience. No others are offered. */
  isEligible(experience: Experience): boolean;
}

interface ExperiencesFieldProps extends Selection, FieldFrameProps {
  whenNone?: string;
  isSingle?: boolean;
}

export function ExperiencesField({
  value,
  onChange,
  isEligible,
  whenNone,
  isSingle,
  ...frame
}: ExperiencesFieldProps) {
  const { t } = useTranslation("translation", { keyPrefix: "couponConsole.picker" });
  const chosen = useExperiencesById(value).data ?? [];
  const misfit = chosen.find((experience) => !isEligible(experience));
  const summary = (value.length === 1 && chosen[0]?.title) || t("chosen", { count: value.length });

  function selectExperiences(ids: string[], close: () => void) {
    if (isSingle) close();
    onChange(isSingle ? ids.slice(-1) : ids);
  }

  return (
    <>
      <SheetField shown={value.length > 0 ? summary : whenNone} {...frame}>
        {(close) => (
          <>
            {isSingle && whenNone && value.length > 0 ? (
              <Button
                label={whenNone}
                variant="outline"
                onPress={() => selectExperiences([], close)}
              />
            ) : null}
            <ExperienceSearch
              {...{ value, chosen, isEligible }}
              onChange={(ids) => selectExperiences(ids, close)}
            />
          </>
        )}
      </SheetField>
      <Notice
        tone="caution"
        message={misfit && t("misfit", { title: misfit.title, currency: misfit.currency })}
      />
    </>
  );
}

function ExperienceSearch({
  value,
  chosen,
  onChange,
  isEligible,
}: Selection & { chosen: Experience[] }) {
  const { t } = useTranslation("translation", { keyPrefix: "couponConsole.picker" });
  const { matches, ...typing } = useExperienceSearch(chosen, isEligible);

  return (
    <>
      <Field {...typing} label={t("search")} placeholder={t("searchExample")} autoCorrect={false} />
      <Loadable remote={matches}>
        {(choices) => (
          <Card>
            {choices.slice(0, MOST_SHOWN).map(({ value: id, title, detail }) => (
              <SwitchRow
                key={id}
                label={title}
                hint={detail}
                value={value.includes(id)}
                onChange={(isOn) =>
                  onChange(isOn ? [...value, id] : value.filter((other) => other !== id))
                }
              />
            ))}
            {choices.length === 0 && <Notice tone="neutral" message={t("noMatch")} />}
            {choices.length > MOST_SHOWN && (
              <Notice tone="neutral" message={t("more", { count: choices.length - MOST_SHOWN })} />
            )}
            <Notice message={matches.error?.message} />
            {matches.hasMore && (
              <Button
                isCompact
                label={t("searchFurther")}
                variant="tint"
                isBusy={matches.isFetching}
                onPress={matches.loadMore}
              />
            )}
          </Card>
        )}
      </Loadable>
    </>
  );
}
