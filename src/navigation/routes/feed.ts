import { ExperienceScreen } from "../../screens/feed/ExperienceScreen";
import { FeedScreen } from "../../screens/feed/FeedScreen";
import type { RouteTable, TabTable } from "../../types/navigation";

export const feedRoutes: RouteTable = {
  Experience: { screen: ExperienceScreen, path: "experience/:experienceId" },
};

export const feedTabs: TabTable = { Feed: FeedScreen };
