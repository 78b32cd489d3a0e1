import { z } from "zod";
import { personName } from "../../../domain/accounts/account";
import type { NamedPosition } from "../../../domain/distance";
import { saveHomeCity, saveName } from "../../api/account";
import { useAppDispatch } from "../../store";
import { cityVisited } from "../../store/preferences";
import { useAccount } from "../account/useAccount";
import { useAction } from "../useAction";
import { useActionForm } from "../useActionForm";

export function useNameForm(onSaved: () => void) {
  const { id, displayName } = useAccount();
  return useActionForm(z.object({ name: personName }), { name: displayName }, async ({ name }) => {
    await saveName(id, name);
    onSaved();
  });
}

export function useMoveHome(onSaved: () => void) {
  const { id } = useAccount();
  const dispatch = useAppDispatch();
  return useAction(async (city: NamedPosition) => {
    await saveHomeCity(id, city);
    // A city picked earlier in the feed would hide the move.
    dispatch(cityVisited(null));
    onSaved();
  });
}
