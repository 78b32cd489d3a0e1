import { z } from "zod";
import { contract } from "../contract";
import { requiredText } from "../fields";
import type { Instant } from "../time";

export type Role = "traveller" | "host" | "curator";

/** users/{id}. The home city is absent until the first run has asked for it. */
export interface Account {
  id: string;
  email: string;
  displayName: string;
  role: Role;
  homeCity?: string;
  homeLat?: number;
  homeLon?: number;
  createdAt: Instant;
}

export const PERSON_NAME_LIMIT = 60;
export const CITY_NAME_LIMIT = 120;

/** Apple may withhold the name, and one made from the email would show that email to hosts. */
export const UNNAMED_TRAVELLER = "Traveller";

export const personName = requiredText(PERSON_NAME_LIMIT, "Tell us your name.");

/** Creates the caller's account document if it is missing. Safe to repeat. */
export const openAccount = contract(
  "openAccount",
  z.object({ displayName: personName.optional() }),
).gives();

/** The server's time, which countdowns follow instead of the phone's. */
export const readClock = contract("readClock", z.object({})).gives<{ now: Instant }>();
