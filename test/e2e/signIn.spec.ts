import { PROJECT_ID } from "../../dev/ports";
import { urlOf } from "../support/stack";
import {
  blockBackend,
  expect,
  expectAccessible,
  getButton,
  getField,
  getTab,
  getText,
  OFFLINE_ERRORS,
  REFUSALS,
  signIn,
  submitCredentials,
  test,
} from "./support";

test("an empty sign-up form shows its field errors", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Create an account").click();
  await getButton(page, "Create account").click();
  await expect(getText(page, "Tell us your name.")).toBeVisible();
  await expectAccessible(page);
});

test("a wrong password shows a specific error", async ({ page, createUser, allowErrors }) => {
  allowErrors(REFUSALS);
  const { email } = await createUser();
  await page.goto("/");
  await submitCredentials(page, { email, password: "not the password" });
  await expect(page.getByRole("alert")).toContainText("That email and password don't match");
});

test("a password reset is sent by Firebase Auth", async ({ page, request, createUser }) => {
  const { email } = await createUser();
  await page.goto("/");
  await getButton(page, "Continue with email").click();
  await getButton(page, "Forgot your password?").click();
  await getField(page, "Email").fill(email);
  await getButton(page, "Send reset link").click();
  await expect(getText(page, "a reset link is on its way")).toBeVisible();

  const response = await request.get(
    `${urlOf("auth")}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = await response.json();
  expect(oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: "PASSWORD_RESET" }),
  );
});

for (const provider of ["Apple", "Google"]) {
  test(`signing in with ${provider} leads to the first run`, async ({ page }) => {
    await page.goto("/");
    await getButton(page, `Continue with ${provider}`).click();
    await expect(getField(page, "Home city")).toBeVisible();
    await expectAccessible(page);
  });
}

test("a screen opened by a deep link through sign-in has a Back button", async ({ page, user }) => {
  await signIn(page, user, "/delete-account");
  await getButton(page, "Back").click();
  await expect(getTab(page, "Feed")).toBeVisible();
});

test("a session survives a restart while the back end is unreachable", async ({
  page,
  createUser,
  allowErrors,
}) => {
  allowErrors(OFFLINE_ERRORS);
  await signIn(page, await createUser());
  await expect(getText(page, "No adventures here yet")).toBeVisible();

  await blockBackend(page);
  await page.reload();
  await expect(getTab(page, "Feed")).toBeVisible();
});

test("a disabled account returns to Welcome with a message", async ({
  page,
  backend,
  createUser,
  allowErrors,
}) => {
  allowErrors(REFUSALS);
  const user = await createUser();
  await signIn(page, user);
  await expect(getText(page, "No adventures here yet")).toBeVisible();

  await backend.auth.updateUser(user.id, { disabled: true });
  await page.reload();
  await expect(getText(page, "Your sign-in has expired.")).toBeVisible();
});
