import { useTranslation } from "react-i18next";
import { Sheet } from "../../components/overlays/Sheet";
import { PlaceSearch } from "../../components/places/PlaceSearch";
import { Button, FormField, Notice, Spinner } from "../../components/ui";
import { useMoveHome, useNameForm } from "../../hooks/profile/useAccountEdits";
import { usePlaceSearch } from "../../hooks/usePlaceSearch";

export function NameSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { control, submit, isBusy, failure } = useNameForm(onClose);
  return (
    <Sheet title={t("profile.changeName")} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label={t("signIn.name")}
        hint={t("signIn.nameHint")}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <Notice message={failure?.message} />
      <Button label={t("common.save")} isBusy={isBusy} onPress={submit} />
    </Sheet>
  );
}

export function HomeCitySheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const search = usePlaceSearch({ citiesOnly: true });
  const { run, isBusy, failure } = useMoveHome(onClose);
  return (
    <Sheet isTall title={t("signIn.firstRun.title")} onClose={onClose}>
      <Notice message={failure?.message} />
      {isBusy ? (
        <Spinner />
      ) : (
        <PlaceSearch
          label={t("signIn.firstRun.city")}
          placeholder={t("signIn.firstRun.cityPlaceholder")}
          onPick={run}
          {...search}
        />
      )}
    </Sheet>
  );
}
