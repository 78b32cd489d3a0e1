import axios from "axios";
import { useState } from "react";
import { View } from "react-native";
import { formatMoney } from "../../domain/money";
import { liveBooking } from "../../src/api/bookings";
import { Sheet } from "../../src/components/overlays/Sheet";
import { Button, Chip, Field, Loadable, Notice } from "../../src/components/ui";
import { useAction } from "../../src/hooks/useAction";
import { useLive } from "../../src/hooks/useLive";
import type { PaymentOutcome } from "../../src/services/payments";
import { PAYING_CARD, TEST_CARDS } from "../standIns/payments/cards";
import { standInsUrl } from "./addresses";

export interface TestCardSheetProps {
  bookingId: string;
  onDone(outcome: PaymentOutcome): void;
}

const INTENT_CLOSED = 409;
const inFours = (card: string) => card.replace(/\d{4}(?=\d)/g, "$& ");

/** What a card processor's own sheet would be. It talks to the processor, never to our server. */
export function TestCardSheet({ bookingId, onDone }: TestCardSheetProps) {
  const [card, setCard] = useState(inFours(PAYING_CARD));
  const held = useLive(liveBooking(bookingId));
  const confirm = useAction(async (intentId: string) => {
    const { status, data } = await axios.post<{ status: PaymentOutcome }>(
      `${standInsUrl}/payments/${intentId}/confirm`,
      { card },
      { validateStatus: (code) => code === 200 || code === INTENT_CLOSED },
    );
    onDone(status === INTENT_CLOSED ? "cancelled" : data.status);
  });

  return (
    <Sheet title="Card payment" onClose={() => onDone("cancelled")}>
      <Field
        label="Card number"
        hint="Test mode: no real card is charged."
        inputMode="numeric"
        value={card}
        onChangeText={setCard}
      />
      <View className="flex-row flex-wrap gap-2">
        {TEST_CARDS.map(({ number, summary }) => (
          <Chip
            key={number}
            label={`Card that ${summary}`}
            isSelected={card === inFours(number)}
            onPress={() => setCard(inFours(number))}
          />
        ))}
      </View>
      <Notice message={confirm.failure?.message} />
      <Loadable remote={held}>
        {(booking) =>
          booking && (
            <Button
              icon="lock"
              label={`Confirm ${formatMoney(booking.totalMinor, booking.currency)}`}
              isBusy={confirm.isBusy || !booking.paymentIntentId}
              onPress={() => confirm.run(booking.paymentIntentId)}
            />
          )
        }
      </Loadable>
    </Sheet>
  );
}
