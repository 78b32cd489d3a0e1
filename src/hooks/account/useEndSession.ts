import { endSignIn } from "../../api/signIn";
import { useAppDispatch } from "../../store";
import { requests } from "../../store/requests";
import { signedOut } from "../../store/session";

/** Signs out and clears everything stored on the device, without asking. */
export function useEndSession(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(signedOut());
    dispatch(requests.util.resetApiState());
    return endSignIn();
  };
}
