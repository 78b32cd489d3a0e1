import { z } from "zod";
import { contract } from "../contract";
import { textUpTo } from "../fields";
import { personName } from "./account";
import { HOST_BIO_LIMIT } from "./hostProfile";

/** Makes a traveller a host, and leaves a curator as they are. Safe to repeat. */
export const becomeHost = contract("becomeHost", z.object({})).gives();

export const hostIntroduction = z.object({ name: personName, bio: textUpTo(HOST_BIO_LIMIT) });

export type HostIntroduction = z.infer<typeof hostIntroduction>;
