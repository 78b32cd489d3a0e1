import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker } from "react-native-maps";
import type { Position } from "../../../domain/distance";
import { palette } from "../../theme";

/** A few streets each way. */
const SPAN = { latitudeDelta: 0.008, longitudeDelta: 0.008 };

/** A still map with one pin. It takes no touches, so the page scrolls over it. */
export function MeetingMap({ lat, lon }: Position) {
  // Google Maps ends the app when it has no key.
  if (Platform.OS === "android" && !process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY) return null;
  const coordinate = { latitude: lat, longitude: lon };
  return (
    <View aria-hidden className="pointer-events-none h-40 overflow-hidden rounded-field">
      <MapView
        liteMode
        toolbarEnabled={false}
        region={{ ...coordinate, ...SPAN }}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={coordinate} pinColor={palette.action} />
      </MapView>
    </View>
  );
}
