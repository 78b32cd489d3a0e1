import type { LinkingOptions } from "@react-navigation/native";
import { createURL, getLinkingURL } from "expo-linking";
import type { StackRoutes, TabRoutes } from "../types/navigation";
import { firstRunRoutes, signedInRoutes, signedOutRoutes } from "./routes";

const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Feed: "feed",
  Mood: "bored",
  Trips: "trips/:pane?",
  Messages: "messages",
  Profile: "profile",
};

const routes = Object.entries({ ...signedOutRoutes, ...firstRunRoutes, ...signedInRoutes });

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [createURL("")],
  // The default has a 150 ms timeout, which drops the link on a slow cold start.
  getInitialURL: getLinkingURL,
  config: {
    // A screen opened by link has the tabs behind it, so that Back has somewhere to go.
    initialRouteName: "Tabs",
    screens: {
      ...Object.fromEntries(routes.map(([name, { path }]) => [name, path])),
      Tabs: { screens: TAB_PATHS },
    },
  },
};
