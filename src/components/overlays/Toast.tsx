import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useState,
} from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SECOND } from "../../../domain/time";
import { elevation } from "../../theme";
import { Text } from "../ui";

const SHOWN_FOR = 4 * SECOND;

const ToastContext = createContext<(message: string) => void>(() => {
  throw new Error("No ToastHost above.");
});

/** Shows a passing line. Anything that the user must act on belongs in a `Notice`. */
export const useToast = () => useContext(ToastContext);

export function ToastHost({ children }: PropsWithChildren) {
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string }>();
  const show = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View
          role="status"
          className="pointer-events-none absolute inset-x-4 items-center"
          style={{ top: top + 12 }}
        >
          <View className="rounded-card bg-ink px-5 py-3" style={elevation.overlay}>
            <Text variant="smallStrong" color="card" className="text-center">
              {toast.message}
            </Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}
