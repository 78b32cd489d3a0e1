import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/ui";
import { useAccount } from "../../hooks/account/useAccount";
import { RoleGate } from "../RoleGate";

/** Shows anyone else the refusal, without the screen's buttons or its calls to the server. */
export function curatorsOnly<Props extends object>(Content: ComponentType<Props>) {
  return function CuratorsOnly(props: Props) {
    const { t } = useTranslation();
    if (useAccount().role === "curator") return <Content {...props} />;
    return (
      <Screen title={t("couponConsole.title")}>
        <RoleGate admits="curator" />
      </Screen>
    );
  };
}
