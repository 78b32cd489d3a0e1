import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { palette } from "../../theme";
import type { Remote } from "../../types/remote";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

export function Spinner({ isDark }: { isDark?: boolean }) {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center p-6">
      <ActivityIndicator
        aria-label={t("common.loading")}
        size="large"
        color={isDark ? palette.card : palette.action}
      />
    </View>
  );
}

interface LoadableProps<Data> {
  remote: Remote<Data>;
  isDark?: boolean;
  children(data: Data): ReactNode;
}

/** Draws the data once there is any, and until then the loading, offline or failed state. */
export function Loadable<Data>({
  remote: { data, error, refetch },
  isDark,
  children,
}: LoadableProps<Data>) {
  const { t } = useTranslation();
  if (data !== undefined) return children(data);
  if (!error) return <Spinner isDark={isDark} />;
  const isOffline = error.reason === "offline";
  return (
    <EmptyState
      isDark={isDark}
      icon={isOffline ? "wifi-off" : "alert-triangle"}
      title={t(isOffline ? "common.offlineTitle" : "common.loadFailed")}
      detail={error.message}
    >
      <Button
        label={t("common.retry")}
        variant={isDark ? "highlight" : "primary"}
        onPress={refetch}
      />
    </EmptyState>
  );
}
