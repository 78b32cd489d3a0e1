import { useTranslation } from "react-i18next";
import { EmailField, PasswordField } from "../../components/signIn/CredentialFields";
import { Button, Notice, Screen, ScreenBody } from "../../components/ui";
import { useSignInForm } from "../../hooks/signIn/useEmailForms";
import type { ScreenProps } from "../../types/navigation";

export function EmailSignInScreen({ navigation }: ScreenProps<"EmailSignIn">) {
  const { t } = useTranslation();
  const { control, submit, isBusy, failure } = useSignInForm();

  return (
    <Screen title={t("signIn.signInTitle")}>
      <ScreenBody>
        <EmailField control={control} name="email" />
        <PasswordField
          control={control}
          name="password"
          autoComplete="current-password"
          onSubmitEditing={submit}
        />
        <Notice message={failure?.message} />
        <Button className="mt-2" label={t("signIn.signIn")} isBusy={isBusy} onPress={submit} />
        <Button
          variant="outline"
          label={t("signIn.newHere")}
          onPress={() => navigation.navigate("CreateAccount")}
        />
        <Button
          variant="plain"
          label={t("signIn.forgot")}
          onPress={() => navigation.navigate("ResetPassword")}
        />
      </ScreenBody>
    </Screen>
  );
}
