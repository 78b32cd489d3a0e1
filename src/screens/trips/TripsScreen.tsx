import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PaneSwitch } from "../../components/trips/PaneSwitch";
import { Screen } from "../../components/ui";
import type { TabRoutes } from "../../types/navigation";
import { BookingsPane } from "../booking/BookingsPane";
import { ItinerariesPane } from "./ItinerariesPane";
import { OutboxNotices } from "./OutboxNotices";
import { WishlistPane } from "./WishlistPane";

const PANES = { bookings: BookingsPane, itineraries: ItinerariesPane, wishlist: WishlistPane };
const PANE_NAMES = Object.keys(PANES) as (keyof typeof PANES)[];

type TabProps = BottomTabScreenProps<TabRoutes, "Trips">;

export function TripsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<TabProps["navigation"]>();
  const { params } = useRoute<TabProps["route"]>();
  // A link can name any pane.
  const pane = PANE_NAMES.find((name) => name === params?.pane) ?? "bookings";
  const Pane = PANES[pane];

  return (
    <Screen isTab title={t("common.tabs.Trips")}>
      <View className="px-4 pb-2">
        <PaneSwitch
          panes={PANE_NAMES}
          current={pane}
          labelOf={(name) => t(`trips.panes.${name}`)}
          onChange={(name) => navigation.setParams({ pane: name })}
        />
      </View>
      <OutboxNotices />
      <Pane />
    </Screen>
  );
}
