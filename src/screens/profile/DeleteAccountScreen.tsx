import { useTranslation } from "react-i18next";
import { PasswordField } from "../../components/signIn/CredentialFields";
import {
  Button,
  Card,
  FactRow,
  Notice,
  Screen,
  ScreenBody,
  ScreenFooter,
  Text,
} from "../../components/ui";
import { useAccount } from "../../hooks/account/useAccount";
import { useAccountDeletion } from "../../hooks/profile/useAccountDeletion";

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { role } = useAccount();
  const { provider, usesApple, control, submit, isBusy, failure } = useAccountDeletion();
  const effect = (name: "data" | "upcoming" | "listings" | "records") => ({
    title: t(`profile.deletion.effects.${name}`),
    detail: t(`profile.deletion.effects.${name}Detail`),
  });

  return (
    <Screen title={t("profile.deletion.title")}>
      <ScreenBody>
        <Card className="gap-4 p-4">
          <FactRow icon="trash-2" tone="bad" {...effect("data")} />
          <FactRow icon="calendar" tone="caution" {...effect("upcoming")} />
          {role === "host" && <FactRow icon="video-off" tone="caution" {...effect("listings")} />}
          <FactRow icon="file-text" tone="neutral" {...effect("records")} />
        </Card>
        {usesApple && <Notice tone="action" message={t("profile.deletion.revokeApple")} />}
      </ScreenBody>
      <ScreenFooter>
        {provider ? (
          <Text variant="small" color="muted" className="text-center">
            {t(`profile.deletion.proveWith.${provider}`)}
          </Text>
        ) : (
          <PasswordField
            control={control}
            name="password"
            autoComplete="current-password"
            hint={t("profile.deletion.passwordHint")}
            onSubmitEditing={submit}
          />
        )}
        <Notice message={failure?.message} />
        <Button
          variant="danger"
          label={t("profile.deletion.submit")}
          isBusy={isBusy}
          onPress={submit}
        />
      </ScreenFooter>
    </Screen>
  );
}
