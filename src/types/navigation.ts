import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { Mood } from "../../domain/mood/recommendation";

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
  Itinerary: { itineraryId: string };
  /** `travellerId` defaults to the signed-in user. */
  Thread: { experienceId: string; travellerId?: string };
  PlanTrip: { mood?: Mood } | undefined;
  /** `text` is a shared link, previewed on mount. */
  Import: { text?: string } | undefined;
  HostProfile: { hostId: string };
  DeleteAccount: undefined;

  Studio: undefined;
  EditHostProfile: undefined;
  /** Creates a listing when `experienceId` is omitted. */
  ListingForm: { experienceId?: string } | undefined;
  Listing: { experienceId: string };
  GuestList: { slotId: string };

  ReviewQueue: undefined;
  Review: { experienceId: string };
  Coupons: undefined;
  /** `like` is the id of a campaign whose terms prefill the form. */
  NewCoupon: { like?: string } | undefined;
  /** `campaignId` is a public code or a batch id. */
  Coupon: { campaignId: string };
  EditCoupon: { campaignId: string };
  CouponUses: { campaignId: string };
  BatchCodes: { campaignId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** Screens by route, each with the path that links to it. */
export type RouteTable = {
  [Name in keyof StackRoutes]?: { screen: ComponentType<ScreenProps<Name>>; path: string };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
