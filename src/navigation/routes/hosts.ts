import { DeleteAccountScreen } from "../../screens/profile/DeleteAccountScreen";
import { EditHostProfileScreen } from "../../screens/profile/EditHostProfileScreen";
import { HostProfileScreen } from "../../screens/profile/HostProfileScreen";
import { ProfileScreen } from "../../screens/profile/ProfileScreen";
import { ReviewQueueScreen } from "../../screens/review/ReviewQueueScreen";
import { ReviewScreen } from "../../screens/review/ReviewScreen";
import { GuestListScreen } from "../../screens/studio/GuestListScreen";
import { ListingFormScreen } from "../../screens/studio/ListingFormScreen";
import { ListingScreen } from "../../screens/studio/ListingScreen";
import { StudioScreen } from "../../screens/studio/StudioScreen";
import type { RouteTable, TabTable } from "../../types/navigation";

export const hostRoutes: RouteTable = {
  HostProfile: { screen: HostProfileScreen, path: "hosts/:hostId" },
  EditHostProfile: { screen: EditHostProfileScreen, path: "studio/profile" },
  DeleteAccount: { screen: DeleteAccountScreen, path: "delete-account" },
  Studio: { screen: StudioScreen, path: "studio" },
  ListingForm: { screen: ListingFormScreen, path: "studio/edit/:experienceId?" },
  Listing: { screen: ListingScreen, path: "studio/listings/:experienceId" },
  GuestList: { screen: GuestListScreen, path: "studio/dates/:slotId" },
  ReviewQueue: { screen: ReviewQueueScreen, path: "review" },
  Review: { screen: ReviewScreen, path: "review/:experienceId" },
};

export const hostTabs: TabTable = { Profile: ProfileScreen };
