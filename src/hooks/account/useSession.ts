import { liveAccount } from "../../api/account";
import { useAppSelector } from "../../store";
import { useLive } from "../useLive";

/** Who is signed in, if anyone. Both parts are persisted, so the app opens without a connection. */
export function useSession() {
  const userId = useAppSelector(({ session }) =>
    session.status === "signedIn" ? session.userId : null,
  );
  return { userId, account: useLive(userId ? liveAccount(userId) : null) };
}
