import Constants from "expo-constants";
import { Platform } from "react-native";
import { portsShiftedBy } from "../ports";

// Everything runs on the machine that served this bundle, shifted as far as that server is.
const bundler = new URL(
  Platform.OS === "web" ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
);

export const host = bundler.hostname;
export const ports = portsShiftedBy(Number(bundler.port) - portsShiftedBy(0).app);
export const standInsUrl = `http://${host}:${ports.standIns}`;
