import { useTranslation } from "react-i18next";
import { conversationIdOf, type ThreadHeading } from "../../../domain/messages/conversation";
import { liveExperience } from "../../api/experiences";
import { liveHostProfile } from "../../api/hosts";
import { liveConversation } from "../../api/messages";
import type { Remote } from "../../types/remote";
import type { StackRoutes } from "../../types/navigation";
import { useAccount } from "../account/useAccount";
import { useMyBookings } from "../booking/useMyBookings";
import { useLive } from "../useLive";
import { useConversations } from "./useConversations";

/** The thread that a route names, begun or not. Null when this user can't have it. */
export function useThreadHeading(params: StackRoutes["Thread"]): Remote<ThreadHeading | null> {
  const userId = useAccount().id;
  const { experienceId, travellerId = userId } = params;
  const id = conversationIdOf(experienceId, travellerId);

  const listed = useConversations().data?.find((conversation) => conversation.id === id);
  const unlisted = useLive(listed ? null : liveConversation(id));
  const unbegun = useNewHeading(travellerId === userId ? experienceId : undefined);

  const heading = listed ?? unlisted.data ?? unbegun.data;
  if (heading) return { ...unlisted, data: heading };
  return unlisted.data === undefined ? unlisted : unbegun;
}

/** A ticket names its host and title even when the listing has been withdrawn, or can't be reached. */
function useNewHeading(experienceId: string | undefined): Remote<ThreadHeading | null> {
  const { t } = useTranslation();
  const account = useAccount();
  const listing = useLive(experienceId ? liveExperience(experienceId) : null);
  const booking = useMyBookings()?.find((each) => each.experienceId === experienceId);
  const host = useLive(booking && !listing.data ? liveHostProfile(booking.hostId) : null);
  const subject = listing.data ?? booking;

  if (!experienceId || subject?.hostId === account.id || host.data === null)
    return { ...listing, data: null };
  if (!subject) return { ...listing, data: listing.data === null ? null : undefined };
  return {
    ...listing,
    data: {
      id: conversationIdOf(experienceId, account.id),
      travellerId: account.id,
      hostId: subject.hostId,
      experienceId,
      title: subject.title,
      travellerName: account.displayName,
      hostName: listing.data?.hostName || host.data?.name || t("messages.unnamedHost"),
    },
  };
}
