import { REFUSAL_MESSAGES } from "../../../domain/refusal";
import { booking } from "./booking";
import { common } from "./common";
import { coupon } from "./coupon";
import { couponConsole } from "./couponConsole";
import { experience } from "./experience";
import { feed } from "./feed";
import { imports } from "./imports";
import { messages } from "./messages";
import { mood } from "./mood";
import { profile } from "./profile";
import { review } from "./review";
import { signIn } from "./signIn";
import { studio } from "./studio";
import { trips } from "./trips";

export const en = {
  refusals: REFUSAL_MESSAGES,
  common,
  signIn,
  booking,
  coupon,
  feed,
  experience,
  couponConsole,
  studio,
  review,
  profile,
  trips,
  messages,
  mood,
  imports,
} as const;
