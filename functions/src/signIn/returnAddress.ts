import { z } from "zod";
import { SIGN_IN_RETURN_PATH, WEB_STATE_PREFIX } from "../../../domain/accounts/signInReturn";

const providerReply = z.object({
  state: z.string().max(100),
  id_token: z.string().max(8000).optional(),
  error: z.string().max(100).optional(),
});

/**
 * Where to send a provider's posted reply, or null if it isn't one. The request can choose only
 * between the app's two fixed addresses, and the token goes in the fragment, which no server logs.
 */
export function returnAddress(posted: unknown, webAppUrl: string | undefined): string | null {
  const reply = providerReply.safeParse(posted).data;
  if (!reply) return null;
  const address = reply.state.startsWith(WEB_STATE_PREFIX)
    ? webAppUrl && new URL(SIGN_IN_RETURN_PATH, webAppUrl).href
    : `oddjaunt://${SIGN_IN_RETURN_PATH}`;
  return address ? `${address}#${new URLSearchParams(reply)}` : null;
}
