import { useState } from "react";
import { z } from "zod";
import { personName } from "../../../domain/accounts/account";
import { mailResetLink, signInWithEmail, signUpWithEmail } from "../../api/signIn";
import { i18n } from "../../i18n";
import { useActionForm } from "../useActionForm";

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

export function useSignInForm() {
  return useActionForm(z.object({ email, password }), { email: "", password: "" }, (values) =>
    signInWithEmail(values.email, values.password),
  );
}

export function useCreateAccountForm() {
  return useActionForm(
    z.object({ name: personName, email, password: newPassword }),
    { name: "", email: "", password: "" },
    (values) => signUpWithEmail(values.name, values.email, values.password),
  );
}

export function useResetForm() {
  const [sentTo, setSentTo] = useState<string>();
  const form = useActionForm(z.object({ email }), { email: "" }, async (values) => {
    setSentTo(undefined);
    await mailResetLink(values.email);
    setSentTo(values.email);
  });
  return { ...form, sentTo };
}
