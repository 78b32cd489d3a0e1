import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { watchShares } from "../../device/incomingShares";

/** Opens Import for a post shared to the app. Mounted behind sign-in, so an earlier share waits. */
export function useIncomingShares(): void {
  const navigation = useNavigation();
  useEffect(() => watchShares((text) => navigation.navigate("Import", { text })), [navigation]);
}
