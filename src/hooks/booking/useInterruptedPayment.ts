import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useAppDispatch, useAppSelector } from "../../store";
import { paymentClosed } from "../../store/checkout";

/** If the app was closed with a payment sheet open, shows what became of that booking. */
export function useInterruptedPayment(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [bookingId] = useState(useAppSelector((state) => state.checkout.payingFor));

  useEffect(() => {
    if (!bookingId) return;
    dispatch(paymentClosed());
    navigation.navigate("Ticket", { bookingId });
  }, [bookingId, dispatch, navigation]);
}
