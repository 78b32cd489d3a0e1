import { useNavigation } from "@react-navigation/native";
import { openURL } from "expo-linking";
import { statusAt } from "../../../domain/booking/booking";
import { nameOf, type Stop } from "../../../domain/trips/stops";
import { liveBooking } from "../../api/bookings";
import { useToast } from "../../components/overlays/Toast";
import { openInMaps } from "../../device/links";
import { useMyBookings } from "../booking/useMyBookings";
import { useAction } from "../useAction";
import { useLive } from "../useLive";
import { useNow } from "../useNow";
import { useCurrentListing } from "./useCurrentListing";

/** What has become of a stop's booking or listing, and the way to its ticket, page or map. */
export function useStop(stop: Stop) {
  const { bookingId, experienceId, placeLat: lat, placeLon: lon } = stop;
  const navigation = useNavigation();
  const now = useNow();
  const openMaps = useOtherApp(openInMaps);
  const { isWithdrawn } = useCurrentListing(bookingId ? undefined : experienceId);
  const stored = useMyBookings()?.find(({ id }) => id === bookingId);
  const older = useLive(bookingId && !stored ? liveBooking(bookingId) : null);
  const booking = stored ?? older.data;

  function wayToOpen(): (() => unknown) | undefined {
    if (bookingId) return () => navigation.navigate("Ticket", { bookingId });
    if (experienceId && !isWithdrawn)
      return () => navigation.navigate("Experience", { experienceId });
    if (lat !== undefined && lon !== undefined) return () => openMaps({ lat, lon }, nameOf(stop));
    return undefined;
  }

  return { bookingStatus: booking && statusAt(booking, now), isWithdrawn, open: wayToOpen() };
}

export const useOpenLink = () => useOtherApp(openURL);

function useOtherApp<Args extends unknown[]>(open: (...args: Args) => Promise<unknown>) {
  const toast = useToast();
  return useAction(open, { worksOffline: true, onFailure: ({ message }) => toast(message) }).run;
}
