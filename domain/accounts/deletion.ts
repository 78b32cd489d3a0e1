import { z } from "zod";
import { contract } from "../contract";
import { MINUTE } from "../time";

/** What a kept booking holds in place of someone who has left. No sign-in has this id. */
export const DELETED_USER_ID = "deleted";
export const DELETED_USER_NAME = "Deleted account";

export const RECENT_SIGN_IN = 5 * MINUTE;

/** Needs a sign-in no older than `RECENT_SIGN_IN`. Safe to repeat. */
export const deleteAccount = contract("deleteAccount", z.object({})).gives();
