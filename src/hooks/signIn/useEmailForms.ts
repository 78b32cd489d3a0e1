import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type DefaultValues, type FieldValues, useForm } from "react-hook-form";
import { z } from "zod";
import { personName } from "../../../domain/accounts/account";
import { mailResetLink, signInWithEmail, signUpWithEmail } from "../../api/signIn";
import { i18n } from "../../i18n";
import { useAction } from "../useAction";

export const SHORTEST_PASSWORD = 8;

const email = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.html5Email, error: i18n.t("signIn.emailProblem") }));
const password = z.string().min(1, i18n.t("signIn.passwordMissing"));
const newPassword = z
  .string()
  .min(SHORTEST_PASSWORD, i18n.t("signIn.passwordShort", { count: SHORTEST_PASSWORD }));

function useEmailForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  send: (values: Values) => Promise<void>,
) {
  const { control, handleSubmit } = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { run, isBusy, failure } = useAction(send);
  return { control, isBusy, failure, submit: () => handleSubmit((values) => run(values))() };
}

export function useSignInForm() {
  return useEmailForm(z.object({ email, password }), { email: "", password: "" }, (values) =>
    signInWithEmail(values.email, values.password),
  );
}

export function useCreateAccountForm() {
  return useEmailForm(
    z.object({ name: personName, email, password: newPassword }),
    { name: "", email: "", password: "" },
    (values) => signUpWithEmail(values.name, values.email, values.password),
  );
}

export function useResetForm() {
  const [sentTo, setSentTo] = useState<string>();
  const form = useEmailForm(z.object({ email }), { email: "" }, async (values) => {
    setSentTo(undefined);
    await mailResetLink(values.email);
    setSentTo(values.email);
  });
  return { ...form, sentTo };
}
