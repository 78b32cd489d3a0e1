import type { PropsWithChildren } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Screen } from "../ui";

interface ScreenErrorBoundaryProps extends PropsWithChildren {
  isTab?: boolean;
}

/** Contains a render error to one screen. On a phone, an uncaught one terminates the app. */
export function ScreenErrorBoundary({ isTab, children }: ScreenErrorBoundaryProps) {
  const { t } = useTranslation();

  function renderFallback({ resetErrorBoundary }: FallbackProps) {
    return (
      <Screen isTab={isTab} title={t("common.appName")}>
        <EmptyState
          icon="alert-triangle"
          title={t("common.loadFailed")}
          detail={t("common.unexpected")}
        >
          <Button label={t("common.retry")} onPress={resetErrorBoundary} />
        </EmptyState>
      </Screen>
    );
  }

  return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
}
