import {
  bookings,
  collectionOf,
  experiences,
  slots,
  users,
} from "../../functions/src/platform/collections";
import { aBooking, aCoupon, anAccount, anExperience, aSlot } from "./models";

const adder =
  (collection, build) =>
  async ({ db }, fields = {}) => {
    const model = build(fields);
    await collection(db)
      .doc(model.id ?? model.code)
      .set(model);
    return model;
  };

export const addAccount = adder(users, anAccount);
export const addExperience = adder(experiences, anExperience);
export const addSlot = adder(slots, aSlot);
export const addBooking = adder(bookings, aBooking);
export const addCoupon = adder((db) => collectionOf(db, "coupons"), aCoupon);
