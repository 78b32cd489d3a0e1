import { StackActions, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { type BookingOrder, holdSeats } from "../../api/bookings";
import type { Failure } from "../../types/remote";
import { useAction } from "../useAction";

const OUTCOME_UNKNOWN: Failure["reason"][] = ["offline", "unexpected", "busy"];

/** Holds the seats and moves on to the ticket, which takes the payment. */
export function useHoldSeats(onRefused: () => void) {
  const navigation = useNavigation();
  // The same order keeps its id until the server has answered, so a retry finds the first booking.
  const requestIds = useRef<Record<string, string>>({});

  return useAction(
    async (order: Omit<BookingOrder, "requestId">) => {
      const requestId = (requestIds.current[JSON.stringify(order)] ??= randomUUID());
      const { bookingId } = await holdSeats({ ...order, requestId });
      if (navigation.isFocused())
        navigation.dispatch(StackActions.replace("Ticket", { bookingId, step: "pay" }));
      else navigation.navigate("Ticket", { bookingId });
    },
    {
      onFailure({ reason }) {
        if (OUTCOME_UNKNOWN.includes(reason)) return;
        requestIds.current = {};
        onRefused();
      },
    },
  );
}
