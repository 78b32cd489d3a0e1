import type { NamedPosition } from "../../../domain/distance";
import { openMyAccount, saveHomeCity } from "../../api/account";
import { useSession } from "../account/useSession";
import { useAction } from "../useAction";

export function useFirstRun() {
  const { userId, account } = useSession();
  const chooseHome = useAction(async (city: NamedPosition) => {
    if (!userId) return;
    await openMyAccount();
    await saveHomeCity(userId, city);
  });
  return { account, chooseHome };
}
