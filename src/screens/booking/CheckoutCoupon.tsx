import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Price } from "../../../domain/booking/price";
import { AppliedCoupon } from "../../components/coupons/AppliedCoupon";
import { Button, Card, Field } from "../../components/ui";
import type { useCheckoutCoupon } from "../../hooks/booking/useCheckoutCoupon";

interface CheckoutCouponProps {
  coupon: ReturnType<typeof useCheckoutCoupon>;
  price: Price;
}

export function CheckoutCoupon({ coupon, price }: CheckoutCouponProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { terms, text, error, blockingHoldId: bookingId, releaseHold } = coupon;

  if (terms) return <AppliedCoupon terms={terms} price={price} onRemove={coupon.remove} />;
  if (text === undefined)
    return (
      <Button icon="tag" variant="tint" label={t("coupon.add")} onPress={() => coupon.type("")} />
    );

  return (
    <Card className="gap-2 p-4">
      <Field
        label={t("coupon.code")}
        value={text}
        error={error}
        onChangeText={coupon.type}
        onSubmitEditing={coupon.apply}
        readOnly={coupon.isChecking}
        autoFocus={text === ""}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        trailing={
          <Button
            isCompact
            label={t("coupon.apply")}
            isBusy={coupon.isChecking}
            onPress={coupon.apply}
          />
        }
      />
      {error ? (
        <View className="flex-row flex-wrap gap-2">
          {bookingId ? (
            <>
              <Button
                isCompact
                variant="outline"
                label={t("coupon.resumeHold")}
                onPress={() => navigation.navigate("Ticket", { bookingId })}
              />
              <Button
                isCompact
                variant="outline"
                label={t("coupon.releaseHold")}
                isBusy={releaseHold.isBusy}
                onPress={() => releaseHold.run(bookingId)}
              />
            </>
          ) : null}
          <Button isCompact variant="tint" label={t("coupon.remove")} onPress={coupon.remove} />
        </View>
      ) : null}
    </Card>
  );
}
