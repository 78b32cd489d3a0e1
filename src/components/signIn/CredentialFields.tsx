import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField, type FormFieldProps, IconButton } from "../ui";

type CredentialFieldProps<Values extends FieldValues> = Omit<
  FormFieldProps<Values, Values>,
  "label"
>;

export function EmailField<Values extends FieldValues>(field: CredentialFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t("signIn.email")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}

export function PasswordField<Values extends FieldValues>(field: CredentialFieldProps<Values>) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <FormField
      label={t("signIn.password")}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isShown ? "eye-off" : "eye"}
          variant="tint"
          label={t(isShown ? "signIn.hidePassword" : "signIn.showPassword")}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...field}
    />
  );
}
