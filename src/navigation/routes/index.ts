import type { RouteTable } from "../../types/navigation";
import { Tabs } from "../Tabs";
import { bookingRoutes } from "./booking";
import { couponRoutes } from "./coupons";
import { feedRoutes } from "./feed";
import { hostRoutes } from "./hosts";
import { moodRoutes } from "./mood";
import { tripRoutes } from "./trips";

export { firstRunRoutes, signedOutRoutes } from "./signIn";

export const signedInRoutes: RouteTable = {
  Tabs: { screen: Tabs, path: "" },
  ...feedRoutes,
  ...bookingRoutes,
  ...couponRoutes,
  ...hostRoutes,
  ...tripRoutes,
  ...moodRoutes,
};
