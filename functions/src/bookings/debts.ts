import type { Debt } from "../../../domain/booking/books";
import type { Backend } from "../platform/backend";
import { logError } from "../platform/log";

export const DEBTS = "processorDebts";

/** Makes the call that is owed. If it fails, the debt stays for the next sweep. */
export async function payDebt(
  { db, payments }: Backend,
  id: string,
  { kind, paymentIntentId }: Debt,
): Promise<void> {
  try {
    if (!payments) throw new Error("No card processor is connected.");
    if (kind === "refund") await payments.refund(paymentIntentId, `refund-${paymentIntentId}`);
    else await payments.cancelIntent(paymentIntentId);
    await db.collection(DEBTS).doc(id).delete();
  } catch (error) {
    logError(`The processor is still owed ${kind} of ${paymentIntentId}`, error);
  }
}
