import { isUnread, readUntilIn } from "../../../domain/messages/conversation";
import { uniqueBy } from "../../../domain/uniqueBy";
import { liveConversations } from "../../api/messages";
import { useAppSelector } from "../../store";
import { selectOwn } from "../../store/ownLists";
import type { ShownConversation } from "../../types/messages";
import type { Paged } from "../../types/paged";
import { useAccount } from "../account/useAccount";
import { useLivePages } from "../useLivePages";
import { useUnsent } from "./useUnsent";

/** The threads that the server has for this user, as a traveller and as a host. */
function useKnownConversations(): Paged<ShownConversation> {
  const { id: userId, role } = useAccount();
  const markers = useAppSelector(selectOwn.readMarkers);
  const asked = useLivePages((size) => liveConversations(userId, "traveller", size));
  const hosted = useLivePages((size) =>
    role === "traveller" ? null : liveConversations(userId, "host", size),
  );
  const sides = role === "traveller" ? [asked] : [asked, hosted];

  const conversations = sides
    .flatMap(({ data }) => data ?? [])
    .filter(({ lastMessage, travellerId }) => lastMessage || travellerId === userId)
    .map((each) => ({ ...each, isUnread: isUnread(each, userId, readUntilIn(markers, each.id)) }));

  return {
    data: sides.every(({ data }) => data) ? conversations : undefined,
    error: sides.find(({ error }) => error)?.error,
    refetch: () => sides.forEach((side) => side.refetch()),
    hasMore: sides.some(({ hasMore }) => hasMore),
    isFetching: sides.some(({ isFetching }) => isFetching),
    loadMore: () => sides.filter(({ hasMore }) => hasMore).forEach((side) => side.loadMore()),
  };
}

/** Also keeps the conversation list stored on the device, for as long as it is mounted. */
export function useHasUnread(): boolean {
  return useKnownConversations().data?.some((conversation) => conversation.isUnread) ?? false;
}

/** Newest first, including threads whose first message hasn't been sent yet. */
export function useConversations(): Paged<ShownConversation> {
  const known = useKnownConversations();
  const unsent = useUnsent().map(({ thread, message, delivery }): ShownConversation => ({
    ...thread,
    isUnread: false,
    ...known.data?.find(({ id }) => id === thread.id),
    lastMessage: { senderId: message.senderId, preview: message.text },
    lastMessageAt: message.sentAt,
    delivery,
  }));
  if (!known.data && unsent.length === 0) return known;

  const all = uniqueBy([...unsent.reverse(), ...(known.data ?? [])], ({ id }) => id);
  return {
    ...known,
    data: all.sort((a, b) => b.lastMessageAt - a.lastMessageAt),
    // The list works offline, so that is no failure.
    error: known.error?.reason === "offline" ? undefined : known.error,
  };
}
