import { BookingScreen } from "../screens/booking/BookingScreen";
import { TicketScreen } from "../screens/booking/TicketScreen";
import { BatchCodesScreen } from "../screens/couponConsole/BatchCodesScreen";
import { CouponScreen } from "../screens/couponConsole/CouponScreen";
import { CouponsScreen } from "../screens/couponConsole/CouponsScreen";
import { CouponUsesScreen } from "../screens/couponConsole/CouponUsesScreen";
import { curatorsOnly } from "../screens/couponConsole/curatorsOnly";
import { EditCouponScreen } from "../screens/couponConsole/EditCouponScreen";
import { NewCouponScreen } from "../screens/couponConsole/NewCouponScreen";
import { ExperienceScreen } from "../screens/feed/ExperienceScreen";
import { ImportScreen } from "../screens/imports/ImportScreen";
import { ThreadScreen } from "../screens/messages/ThreadScreen";
import { PlanTripScreen } from "../screens/mood/PlanTripScreen";
import { DeleteAccountScreen } from "../screens/profile/DeleteAccountScreen";
import { EditHostProfileScreen } from "../screens/profile/EditHostProfileScreen";
import { HostProfileScreen } from "../screens/profile/HostProfileScreen";
import { ReviewQueueScreen } from "../screens/review/ReviewQueueScreen";
import { ReviewScreen } from "../screens/review/ReviewScreen";
import { CreateAccountScreen } from "../screens/signIn/CreateAccountScreen";
import { EmailSignInScreen } from "../screens/signIn/EmailSignInScreen";
import { FirstRunScreen } from "../screens/signIn/FirstRunScreen";
import { ResetPasswordScreen } from "../screens/signIn/ResetPasswordScreen";
import { WelcomeScreen } from "../screens/signIn/WelcomeScreen";
import { GuestListScreen } from "../screens/studio/GuestListScreen";
import { ListingFormScreen } from "../screens/studio/ListingFormScreen";
import { ListingScreen } from "../screens/studio/ListingScreen";
import { StudioScreen } from "../screens/studio/StudioScreen";
import { ItineraryScreen } from "../screens/trips/ItineraryScreen";
import type { RouteTable } from "../types/navigation";
import { Tabs } from "./Tabs";

export const signedOutRoutes: RouteTable = {
  Welcome: { screen: WelcomeScreen, path: "welcome" },
  EmailSignIn: { screen: EmailSignInScreen, path: "sign-in" },
  CreateAccount: { screen: CreateAccountScreen, path: "create-account" },
  ResetPassword: { screen: ResetPasswordScreen, path: "reset-password" },
};

export const firstRunRoutes: RouteTable = {
  FirstRun: { screen: FirstRunScreen, path: "home-city" },
};

export const signedInRoutes: RouteTable = {
  Tabs: { screen: Tabs, path: "" },
  Experience: { screen: ExperienceScreen, path: "experience/:experienceId" },
  Booking: { screen: BookingScreen, path: "experience/:experienceId/book" },
  Ticket: { screen: TicketScreen, path: "ticket/:bookingId" },
  Itinerary: { screen: ItineraryScreen, path: "itineraries/:itineraryId" },
  Thread: { screen: ThreadScreen, path: "messages/:experienceId/:travellerId?" },
  PlanTrip: { screen: PlanTripScreen, path: "plan-trip" },
  Import: { screen: ImportScreen, path: "import" },
  HostProfile: { screen: HostProfileScreen, path: "hosts/:hostId" },
  DeleteAccount: { screen: DeleteAccountScreen, path: "delete-account" },

  Studio: { screen: StudioScreen, path: "studio" },
  EditHostProfile: { screen: EditHostProfileScreen, path: "studio/profile" },
  ListingForm: { screen: ListingFormScreen, path: "studio/edit/:experienceId?" },
  Listing: { screen: ListingScreen, path: "studio/listings/:experienceId" },
  GuestList: { screen: GuestListScreen, path: "studio/dates/:slotId" },

  ReviewQueue: { screen: ReviewQueueScreen, path: "review" },
  Review: { screen: ReviewScreen, path: "review/:experienceId" },
  Coupons: { screen: curatorsOnly(CouponsScreen), path: "curator/coupons" },
  NewCoupon: { screen: curatorsOnly(NewCouponScreen), path: "curator/new-coupon" },
  Coupon: { screen: curatorsOnly(CouponScreen), path: "curator/coupons/:campaignId" },
  EditCoupon: { screen: curatorsOnly(EditCouponScreen), path: "curator/coupons/:campaignId/edit" },
  CouponUses: { screen: curatorsOnly(CouponUsesScreen), path: "curator/coupons/:campaignId/uses" },
  BatchCodes: { screen: curatorsOnly(BatchCodesScreen), path: "curator/coupons/:campaignId/codes" },
};
