import { DeleteAccountScreen } from "../../screens/profile/DeleteAccountScreen";
import { ProfileScreen } from "../../screens/profile/ProfileScreen";
import type { RouteTable, TabTable } from "../../types/navigation";

export const hostRoutes: RouteTable = {
  DeleteAccount: { screen: DeleteAccountScreen, path: "delete-account" },
};

export const hostTabs: TabTable = { Profile: ProfileScreen };
