import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { CouponRoutes } from "./routes/coupons";
import type { HostRoutes } from "./routes/hosts";
import type { MoodRoutes } from "./routes/mood";
import type { TripRoutes } from "./routes/trips";

export type TabRoutes = {
  Feed: undefined;
  Mood: undefined;
  Trips: { pane?: "bookings" | "itineraries" | "wishlist" } | undefined;
  Messages: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  EmailSignIn: undefined;
  CreateAccount: undefined;
  ResetPassword: undefined;
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Experience: { experienceId: string };
  Booking: { experienceId: string; slotId?: string };
  /** `step: "pay"` opens the payment sheet on arrival. */
  Ticket: { bookingId: string; step?: "pay" };
} & CouponRoutes &
  HostRoutes &
  MoodRoutes &
  TripRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** Screens by route, each with the path that links to it. */
export type RouteTable = {
  [Name in keyof StackRoutes]?: { screen: ComponentType<ScreenProps<Name>>; path: string };
};

export type TabTable = { [Name in keyof TabRoutes]?: ComponentType };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
