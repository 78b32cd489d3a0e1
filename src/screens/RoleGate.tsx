import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../components/ui";
import { useAccount } from "../hooks/account/useAccount";

/** Anyone can follow a link here. The rules and callables are what keep them out of the data. */
export function RoleGate({ admits, children }: PropsWithChildren<{ admits: "host" | "curator" }>) {
  const { t } = useTranslation();
  if (useAccount().role === admits) return children;
  return (
    <EmptyState
      icon="lock"
      title={t(`profile.only.${admits}`)}
      detail={t(`profile.only.${admits}Detail`)}
    />
  );
}
