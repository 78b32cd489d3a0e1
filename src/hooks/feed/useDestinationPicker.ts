import type { NamedPosition } from "../../../domain/distance";
import { useAppDispatch } from "../../store";
import { cityVisited } from "../../store/preferences";
import { useAccount } from "../account/useAccount";
import { useLocationToggle } from "../account/useLocationToggle";
import { usePlaceSearch } from "../usePlaceSearch";

export function useDestinationPicker(onPicked: () => void) {
  const dispatch = useAppDispatch();
  const { homeCity, homeLat, homeLon } = useAccount();
  const location = useLocationToggle();

  function visit(city: NamedPosition | null) {
    dispatch(cityVisited(city));
    onPicked();
  }

  return {
    homeCity,
    search: usePlaceSearch({ citiesOnly: true }),
    visit,
    // With location on, clearing the visit would lead to "Near me" instead.
    goHome: () => visit(location.value ? { name: homeCity, lat: homeLat, lon: homeLon } : null),
    async goNearMe() {
      onPicked();
      await location.onChange(true);
    },
  };
}
