import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import type { CampaignSummary } from "../../../domain/couponConsole/report";
import type { CouponTerms } from "../../../domain/coupons/coupon";
import { fetchCsv, issueMissingCodes, setCouponActive } from "../../api/couponConsole";
import { useConfirm } from "../../components/overlays/Dialog";
import { useToast } from "../../components/overlays/Toast";
import { couponLink } from "../../device/links";
import { shareCsv } from "../../device/shareCsv";
import { useAppDispatch } from "../../store";
import { refreshConsole } from "../../store/couponConsole";
import { describeDiscount } from "../../utils/couponWording";
import { useAction } from "../useAction";
import { useIsOnline } from "../useIsOnline";
import { useShareLink } from "../useShareLink";

interface Switchable {
  kind: "coupon" | "batch" | "code";
  id: string;
  name: string;
  active: boolean;
}

/** The button that turns a coupon, a batch or one of its codes off, after asking, or back on. */
export function useSwitching({ kind, id, name, active }: Switchable) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const label = t(`couponConsole.switching.${kind}.${active ? "stop" : "restart"}`);

  const { run, isBusy, failure } = useAction(async () => {
    await setCouponActive({ code: id, active: !active });
    await dispatch(refreshConsole());
    toast(t(`couponConsole.switching.${active ? "stopped" : "restarted"}`, { name }));
  });

  async function toggle() {
    const question = {
      title: t(`couponConsole.switching.${kind}.question`, { name }),
      message: t("couponConsole.switching.consequence"),
      confirmLabel: label,
      isDestructive: true,
    };
    if (!active || (await confirm(question))) await run();
  }

  return { label, toggle, isBusy, failure };
}

export function useCsvExport({ id, name }: CampaignSummary, table: "codes" | "uses") {
  return useAction(async () => {
    const csv = await fetchCsv({ code: id, table, linkStart: couponLink("") });
    await shareCsv(`${name}-${table}.csv`, csv);
  });
}

export function useShareCode(terms: CouponTerms) {
  const { t } = useTranslation();
  const share = useShareLink();
  return (code: string, experienceId?: string) =>
    share(
      t("couponConsole.page.shareText", { code, discount: describeDiscount(terms) }),
      couponLink(code, experienceId),
    );
}

/** Makes a batch's missing codes, and picks up where it stopped when the connection returns. */
export function useCodeIssuing(batchId: string) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [issued, setIssued] = useState(0);
  const { run, failure } = useAction(async () => {
    await issueMissingCodes(batchId, setIssued);
    await dispatch(refreshConsole());
  });
  const start = useEffectEvent(run);
  useEffect(() => void start(), [isOnline]);
  return { issued, failure, retry: run };
}
