import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EXPERIENCE_CATEGORIES } from "../../../domain/catalogue/experience";
import { CAMPAIGN_LIMITS, printedBatchCode } from "../../../domain/couponConsole/campaign";
import type { CouponDraft } from "../../../domain/couponConsole/drafts";
import { normaliseCode } from "../../../domain/coupons/code";
import {
  AmountField,
  FieldPair,
  LastDayField,
  NoteField,
} from "../../components/couponConsole/FormParts";
import { useBound } from "../../components/fields/useBound";
import { CurrencyField } from "../../components/fields/CurrencyField";
import { TimeZoneField } from "../../components/fields/TimeZoneField";
import {
  Button,
  Card,
  Chip,
  ClockField,
  FieldFrame,
  FormField,
  Section,
  SwitchRow,
} from "../../components/ui";
import { CATEGORY_LOOKS } from "../../constants/categories";
import { useNow } from "../../hooks/useNow";
import { ExperiencesField } from "./ExperiencesField";

const CHIPS = "flex-row flex-wrap gap-2";
const CODE_KEYBOARD = { autoCapitalize: "characters", autoCorrect: false } as const;
const SAMPLE_RANDOM_PART = "K7QM4XTD9A";

interface SectionProps {
  control: Control<CouponDraft, unknown, object>;
  draft: CouponDraft;
}

const useFormText = () => useTranslation("translation", { keyPrefix: "couponConsole.form" }).t;

export function CodeSection({ control, draft }: SectionProps) {
  const t = useFormText();
  const { value: isBatch, onChange } = useBound(control, "isBatch");
  const prefix = normaliseCode(draft.prefix) || t("samplePrefix");
  return (
    <Card>
      <View className={CHIPS}>
        <Chip
          icon="tag"
          label={t("publicCode")}
          isSelected={!isBatch}
          onPress={() => onChange(false)}
        />
        <Chip
          icon="layers"
          label={t("batch")}
          isSelected={isBatch}
          onPress={() => onChange(true)}
        />
      </View>
      {isBatch ? (
        <View className="gap-3">
          <FormField
            {...CODE_KEYBOARD}
            control={control}
            name="prefix"
            label={t("prefix")}
            hint={t("prefixHint", { example: printedBatchCode(prefix + SAMPLE_RANDOM_PART) })}
          />
          <FormField
            control={control}
            name="size"
            label={t("size")}
            hint={t("sizeHint", { most: CAMPAIGN_LIMITS.batchSize })}
            inputMode="numeric"
          />
        </View>
      ) : (
        <FormField
          {...CODE_KEYBOARD}
          control={control}
          name="code"
          label={t("code")}
          hint={t("codeHint")}
        />
      )}
      <NoteField control={control} name="note" />
    </Card>
  );
}

export function DiscountSection({ control, draft: { kind, currency } }: SectionProps) {
  const t = useFormText();
  const kindField = useBound(control, "kind");
  const currencyField = useBound(control, "currency");
  const isPercent = kind === "percent";
  const whenBlank = isPercent ? t("anyCurrencyHint") : undefined;
  return (
    <Card>
      <Section title={t("discount")}>
        <View className={CHIPS}>
          {(["percent", "fixed"] as const).map((choice) => (
            <Chip
              key={choice}
              label={t(`kinds.${choice}`)}
              isSelected={choice === kind}
              onPress={() => kindField.onChange(choice)}
            />
          ))}
        </View>
        <FormField
          control={control}
          name="value"
          label={t(`values.${kind}`)}
          inputMode={isPercent ? "numeric" : "decimal"}
        />
        <CurrencyField
          {...currencyField}
          label={t("currency")}
          hint={currency ? t("currencyHint", { currency }) : whenBlank}
        />
        {isPercent && currency !== "" && (
          <Button
            isCompact
            variant="tint"
            label={t("anyCurrency")}
            onPress={() => currencyField.onChange("")}
          />
        )}
        <FieldPair>
          <AmountField control={control} name="minSubtotalMinor" label={t("minimum")} />
          {isPercent && <AmountField control={control} name="maxDiscountMinor" label={t("cap")} />}
        </FieldPair>
      </Section>
    </Card>
  );
}

export function ScopeSection({ control, draft: { currency } }: SectionProps) {
  const t = useFormText();
  const { t: common } = useTranslation("translation", { keyPrefix: "common" });
  const { value: chosen, onChange } = useBound(control, "categories");
  return (
    <Card>
      <Section title={t("scope")}>
        <FieldFrame label={t("categories")}>
          <View className={CHIPS}>
            {EXPERIENCE_CATEGORIES.map((category) => (
              <Chip
                key={category}
                icon={CATEGORY_LOOKS[category].icon}
                label={common(`categories.${category}`)}
                isSelected={chosen.includes(category)}
                onPress={() =>
                  onChange(
                    chosen.includes(category)
                      ? chosen.filter((other) => other !== category)
                      : [...chosen, category],
                  )
                }
              />
            ))}
          </View>
        </FieldFrame>
        <ExperiencesField
          {...useBound(control, "experienceIds")}
          label={t("experiences")}
          hint={t("scopeHint")}
          isEligible={(experience) => !currency || experience.currency === currency}
        />
        <SwitchRow
          {...useBound(control, "firstBookingOnly")}
          label={t("firstBookingOnly")}
          hint={t("firstBookingHint")}
        />
      </Section>
    </Card>
  );
}

export function LimitsSection({ control, draft }: SectionProps) {
  const t = useFormText();
  return (
    <Card>
      <Section title={t("limits")}>
        {!draft.isBatch && (
          <FieldPair>
            <FormField control={control} name="maxUses" label={t("maxUses")} inputMode="numeric" />
            <FormField
              control={control}
              name="perUserLimit"
              label={t("perUserLimit")}
              inputMode="numeric"
            />
          </FieldPair>
        )}
        <AmountField
          control={control}
          name="budgetMinor"
          label={t("budget")}
          hint={t("budgetHint")}
        />
      </Section>
    </Card>
  );
}

export function DaysSection({ control, draft: { firstDay, timeZone } }: SectionProps) {
  const t = useFormText();
  const now = useNow();
  return (
    <Card>
      <Section title={t("when")}>
        <ClockField {...useBound(control, "firstDay")} mode="date" label={t("firstDay")} />
        <LastDayField {...useBound(control, "lastDay")} {...{ firstDay, timeZone, now }} />
        <TimeZoneField {...useBound(control, "timeZone")} label={t("timeZone")} />
      </Section>
    </Card>
  );
}
