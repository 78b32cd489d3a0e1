import { FirebaseError } from "firebase/app";
import * as auth from "firebase/auth";
import { findPlaces } from "../../src/api/places";
import { CreateAccountScreen } from "../../src/screens/signIn/CreateAccountScreen";
import { EmailSignInScreen } from "../../src/screens/signIn/EmailSignInScreen";
import { FirstRunScreen } from "../../src/screens/signIn/FirstRunScreen";
import { ResetPasswordScreen } from "../../src/screens/signIn/ResetPasswordScreen";
import { WelcomeScreen } from "../../src/screens/signIn/WelcomeScreen";
import { signedIn, signInLost } from "../../src/store/session";
import { anAccount } from "../support/models";
import { press, renderScreen, screen, typeInto } from "./support";

const signedOut = { account: null };

describe("Welcome", () => {
  it("offers email, and only the providers that are connected", async () => {
    const services = { tokenSources: { apple: async () => ({ idToken: "from-apple" }) } };
    const { navigated } = await renderScreen(WelcomeScreen, { ...signedOut, services });
    expect(screen.queryByText("Continue with Google")).toBeNull();

    await press("Continue with Apple");
    expect(auth.signInWithCredential).toHaveBeenCalledWith(auth.getAuth(), {
      providerId: "apple.com",
      idToken: "from-apple",
    });

    await press("Continue with email");
    expect(navigated).toHaveBeenCalledWith("EmailSignIn", undefined);
  });

  it("says so when the sign-in has expired", async () => {
    await renderScreen(WelcomeScreen, { ...signedOut, actions: [signedIn("sam"), signInLost()] });
    expect(screen.getByText(/Your sign-in has expired/)).toBeVisible();
  });
});

it("Sign in tidies the email, and keeps what was typed after a refusal", async () => {
  auth.signInWithEmailAndPassword.mockRejectedValueOnce(
    new FirebaseError("auth/invalid-credential", ""),
  );
  await renderScreen(EmailSignInScreen, signedOut);
  await typeInto("Email", " Sam@Example.test ");
  await typeInto("Password", "not-this-one");
  await press("Sign in");

  expect(await screen.findByText(/email and password don't match/)).toBeVisible();
  expect(auth.signInWithEmailAndPassword).toHaveBeenCalledWith(
    auth.getAuth(),
    "sam@example.test",
    "not-this-one",
  );
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("not-this-one");
});

it("Create account explains each bad field and sends nothing", async () => {
  await renderScreen(CreateAccountScreen, signedOut);
  await typeInto("Email", "sam");
  await typeInto("Password", "short");
  await press("Create account");

  expect(await screen.findByText("Tell us your name.")).toBeVisible();
  expect(screen.getByText(/Type an email address/)).toBeVisible();
  expect(screen.getByText("Use at least 8 characters.")).toBeVisible();
  expect(auth.createUserWithEmailAndPassword).not.toHaveBeenCalled();
});

it("Reset password sends the link without saying whether the account exists", async () => {
  await renderScreen(ResetPasswordScreen, signedOut);
  await typeInto("Email", "sam@example.test");
  await press("Send reset link");

  expect(await screen.findByText(/If sam@example.test has an account/)).toBeVisible();
  expect(auth.sendPasswordResetEmail).toHaveBeenCalledWith(auth.getAuth(), "sam@example.test");
});

it("First run opens the account once a home city is picked", async () => {
  findPlaces.mockResolvedValueOnce([{ name: "Lisbon", region: "Portugal", lat: 38.7, lon: -9.1 }]);
  const account = anAccount();
  const calls = { openAccount: jest.fn() };
  await renderScreen(FirstRunScreen, { account, calls, live: { [`users/${account.id}`]: null } });
  await typeInto("Home city", "Lis");
  await press(/Lisbon/);

  expect(calls.openAccount).toHaveBeenCalledWith({ displayName: account.displayName });
});
