import { useTranslation } from "react-i18next";
import { EmailField, PasswordField } from "../../components/signIn/CredentialFields";
import { Button, FormField, Notice, Screen, ScreenBody } from "../../components/ui";
import { SHORTEST_PASSWORD, useCreateAccountForm } from "../../hooks/signIn/useEmailForms";

export function CreateAccountScreen() {
  const { t } = useTranslation();
  const { control, submit, isBusy, failure } = useCreateAccountForm();

  return (
    <Screen title={t("signIn.createTitle")}>
      <ScreenBody>
        <FormField
          control={control}
          name="name"
          label={t("signIn.name")}
          hint={t("signIn.nameHint")}
          autoComplete="name"
          autoCapitalize="words"
        />
        <EmailField control={control} name="email" />
        <PasswordField
          control={control}
          name="password"
          autoComplete="new-password"
          hint={t("signIn.passwordHint", { count: SHORTEST_PASSWORD })}
          onSubmitEditing={submit}
        />
        <Notice message={failure?.message} />
        <Button className="mt-2" label={t("signIn.create")} isBusy={isBusy} onPress={submit} />
      </ScreenBody>
    </Screen>
  );
}
