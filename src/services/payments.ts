export type PaymentOutcome = "paid" | "failed" | "cancelled";

/**
 * A card processor's payment sheet. Its outcome only steers the screen: a booking becomes paid
 * when the processor tells the server so.
 */
export interface PaymentSheet {
  pay(bookingId: string): Promise<PaymentOutcome>;
}
