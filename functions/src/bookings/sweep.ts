import type { Query } from "firebase-admin/firestore";
import type { Booking } from "../../../domain/booking/booking";
import type { Debt } from "../../../domain/booking/books";
import { catchUp } from "../../../domain/booking/transitions";
import type { Backend } from "../platform/backend";
import { logError } from "../platform/log";
import { bookings, collectionOf, slots } from "../platform/collections";
import { pagesOf } from "../platform/pages";
import { callOffDate } from "./callOffDate";
import { commitTransition } from "./commit";
import { DEBTS, payDebt } from "./debts";

/** Retries what a failure left undone, then expires lapsed holds and completes past bookings. */
export async function sweep(backend: Backend): Promise<void> {
  const { db } = backend;
  const now = new Date(backend.now());
  const bringUpToDate = (booking: Booking) => commitTransition(backend, booking, catchUp);

  await visit(collectionOf<Debt>(db, DEBTS), (debt, id) => payDebt(backend, id, debt));
  await visit(slots(db).where("isCallingOff", "==", true), ({ id, callOffReason = "" }) =>
    callOffDate(backend, id, callOffReason),
  );
  await visit(
    bookings(db).where("status", "==", "held").where("heldUntil", "<=", now),
    bringUpToDate,
  );
  await visit(
    bookings(db).where("status", "==", "paid").where("startsAt", "<=", now),
    bringUpToDate,
  );
}

/** One document's failure is logged, and stops no other. */
async function visit<Model>(
  query: Query<Model>,
  handle: (model: Model, id: string) => Promise<unknown>,
): Promise<void> {
  for await (const page of pagesOf(query)) {
    await Promise.all(
      page.map((found) =>
        handle(found.data(), found.id).catch((error) =>
          logError(`The sweep skipped ${found.ref.path}`, error),
        ),
      ),
    );
  }
}
