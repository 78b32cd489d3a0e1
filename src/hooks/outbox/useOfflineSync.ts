import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { SECOND } from "../../../domain/time";
import { reportNetwork } from "../../api/firestore";
import { liveOwnList } from "../../api/ownLists";
import { useToast } from "../../components/overlays/Toast";
import { useAppDispatch, useAppSelector } from "../../store";
import { isEdit, nextToSend, type OutboxEntry } from "../../store/outbox";
import { replayOutbox } from "../../store/replay";
import { useAccount } from "../account/useAccount";
import { useLiveBookings } from "../booking/useMyBookings";
import { useIsOnline } from "../useIsOnline";
import { useLive } from "../useLive";

/** A phone can report a connection that carries nothing, so waiting for a change isn't enough. */
const RETRY_EVERY = 5 * SECOND;

/** Keeps the user's lists and tickets stored on the device, and sends their outbox. Mounted once. */
export function useOfflineSync(): void {
  const userId = useAccount().id;
  useLive(liveOwnList(userId, "wishlist"));
  useLive(liveOwnList(userId, "itineraries"));
  useLive(liveOwnList(userId, "itineraryItems"));
  useLive(liveOwnList(userId, "readMarkers"));
  useLiveBookings();

  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) return;
    void reportNetwork(false);
    return () => void reportNetwork(true);
  }, [isOnline]);

  useReplay(userId, isOnline);
}

function useReplay(userId: string, isOnline: boolean): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const nextId = useAppSelector(({ outbox }) => nextToSend(outbox)?.id);
  const isRunning = useRef(false);

  function announce(refused: OutboxEntry) {
    const { subject } = refused;
    toast(t(isEdit(refused) ? "trips.outbox.refused" : "messages.refused", { subject }));
  }

  const replay = useEffectEvent(async () => {
    if (isRunning.current) return;
    isRunning.current = true;
    await dispatch(replayOutbox(userId, announce));
    isRunning.current = false;
  });

  useEffect(() => {
    if (!nextId || !isOnline) return;
    void replay();
    const timer = setInterval(() => replay(), RETRY_EVERY);
    return () => clearInterval(timer);
  }, [nextId, isOnline]);
}
