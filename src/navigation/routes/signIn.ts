import { CreateAccountScreen } from "../../screens/signIn/CreateAccountScreen";
import { EmailSignInScreen } from "../../screens/signIn/EmailSignInScreen";
import { FirstRunScreen } from "../../screens/signIn/FirstRunScreen";
import { ResetPasswordScreen } from "../../screens/signIn/ResetPasswordScreen";
import { WelcomeScreen } from "../../screens/signIn/WelcomeScreen";
import type { RouteTable } from "../../types/navigation";

export const signedOutRoutes: RouteTable = {
  Welcome: { screen: WelcomeScreen, path: "welcome" },
  EmailSignIn: { screen: EmailSignInScreen, path: "sign-in" },
  CreateAccount: { screen: CreateAccountScreen, path: "create-account" },
  ResetPassword: { screen: ResetPasswordScreen, path: "reset-password" },
};

export const firstRunRoutes: RouteTable = {
  FirstRun: { screen: FirstRunScreen, path: "home-city" },
};
