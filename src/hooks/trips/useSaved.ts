import { useTranslation } from "react-i18next";
import {
  type ListingSummary,
  WISHLIST_LIMIT,
  wishlistItemFor,
} from "../../../domain/trips/wishlist";
import { useToast } from "../../components/overlays/Toast";
import { useAppDispatch, useAppSelector } from "../../store";
import { editQueued } from "../../store/outbox";
import { selectSavedIds } from "../../store/ownLists";
import { useAccount } from "../account/useAccount";

/** A listing's heart. It reads the stored wishlist and opens no listener, so any number can be up. */
export function useSaved(listing: ListingSummary & { id: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const userId = useAccount().id;
  const isSaved = useAppSelector((state) => selectSavedIds(state).has(listing.id));
  const isFull = useAppSelector((state) => selectSavedIds(state).size >= WISHLIST_LIMIT);

  function toggle() {
    if (!isSaved && isFull) return toast(t("trips.wishlist.full", { limit: WISHLIST_LIMIT }));
    const change = isSaved
      ? { remove: listing.id }
      : { set: { ...wishlistItemFor(listing, userId, Date.now()) } };
    dispatch(editQueued([{ list: "wishlist", ...change }], listing.title));
  }

  return { isSaved, toggle };
}
