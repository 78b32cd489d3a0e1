import { useTranslation } from "react-i18next";
import { EmailField } from "../../components/signIn/CredentialFields";
import { Button, Notice, Screen, ScreenBody, Text } from "../../components/ui";
import { useResetForm } from "../../hooks/signIn/useEmailForms";

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const { control, submit, isBusy, failure, sentTo } = useResetForm();

  return (
    <Screen title={t("signIn.resetTitle")}>
      <ScreenBody>
        <Text color="muted">{t("signIn.resetIntro")}</Text>
        <EmailField control={control} name="email" onSubmitEditing={submit} />
        <Notice message={failure?.message} />
        <Notice tone="good" message={sentTo && t("signIn.resetSent", { email: sentTo })} />
        <Button className="mt-2" label={t("signIn.reset")} isBusy={isBusy} onPress={submit} />
      </ScreenBody>
    </Screen>
  );
}
