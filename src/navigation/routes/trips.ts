import { ConversationsScreen } from "../../screens/messages/ConversationsScreen";
import { ThreadScreen } from "../../screens/messages/ThreadScreen";
import { ItineraryScreen } from "../../screens/trips/ItineraryScreen";
import { TripsScreen } from "../../screens/trips/TripsScreen";
import type { RouteTable, TabTable } from "../../types/navigation";

export const tripRoutes: RouteTable = {
  Itinerary: { screen: ItineraryScreen, path: "itineraries/:itineraryId" },
  Thread: { screen: ThreadScreen, path: "messages/:experienceId/:travellerId?" },
};

export const tripTabs: TabTable = { Trips: TripsScreen, Messages: ConversationsScreen };
