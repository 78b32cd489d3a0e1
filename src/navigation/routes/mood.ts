import { ImportScreen } from "../../screens/imports/ImportScreen";
import { MoodScreen } from "../../screens/mood/MoodScreen";
import { PlanTripScreen } from "../../screens/mood/PlanTripScreen";
import type { RouteTable, TabTable } from "../../types/navigation";

export const moodRoutes: RouteTable = {
  PlanTrip: { screen: PlanTripScreen, path: "plan-trip" },
  Import: { screen: ImportScreen, path: "import" },
};

export const moodTabs: TabTable = { Mood: MoodScreen };
