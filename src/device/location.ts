import * as Location from "expo-location";
import type { Position } from "../../domain/distance";
import { MINUTE } from "../../domain/time";

export async function askForLocation(): Promise<boolean> {
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** Null when permission has been withdrawn or location services are off. Never prompts. */
export async function readPosition(): Promise<Position | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted || !(await Location.hasServicesEnabledAsync())) return null;
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: 10 * MINUTE })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
  return { lat: coords.latitude, lon: coords.longitude };
}
