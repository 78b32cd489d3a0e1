import type { OwnList } from "../../../domain/ownLists";
import { liveOwnList, type OwnModels } from "../../api/ownLists";
import { useAppSelector } from "../../store";
import { selectOwn } from "../../store/ownLists";
import type { Remote } from "../../types/remote";
import { useAccount } from "../account/useAccount";
import { useLive } from "../useLive";

/** Follows one of the user's own lists, with their waiting edits already in it. */
export function useOwnList<List extends OwnList>(list: List): Remote<OwnModels[List][]> {
  const live = useLive(liveOwnList(useAccount().id, list));
  const edited = useAppSelector(selectOwn[list]);
  return { ...live, data: live.data || edited.length > 0 ? edited : undefined };
}
