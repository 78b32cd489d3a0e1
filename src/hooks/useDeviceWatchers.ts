import { useEffect } from "react";
import { measureClockSkew } from "../api/clock";
import { toFailure } from "../api/failure";
import { watchSignIn } from "../api/signIn";
import { watchCouponLinks } from "../device/links";
import { readPosition } from "../device/location";
import { watchNetwork } from "../device/network";
import { useAppDispatch, useAppSelector } from "../store";
import { clockMeasured, networkChanged } from "../store/connection";
import { offerArrived } from "../store/checkout";
import { positionRead } from "../store/preferences";
import { signedIn, signInLost } from "../store/session";
import { useIsForeground } from "./useIsForeground";
import { useIsOnline } from "./useIsOnline";

/** Keeps the store in step with the sign-in, network, links, clock and position. Mounted once. */
export function useDeviceWatchers(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isSignedIn = useAppSelector((state) => state.session.status === "signedIn");
  const usesLocation = useAppSelector((state) => state.preferences.usesLocation);

  useEffect(
    () => watchSignIn((userId) => dispatch(userId ? signedIn(userId) : signInLost())),
    [dispatch],
  );
  useEffect(() => watchNetwork((isUp) => dispatch(networkChanged(isUp))), [dispatch]);
  useEffect(() => watchCouponLinks((code) => dispatch(offerArrived(code))), [dispatch]);

  // The phone's clock can only be changed, and the phone only travels far, while the app is away.
  useEffect(() => {
    if (!isSignedIn || !isOnline || !isForeground) return;
    measureClockSkew().then((skew) => dispatch(clockMeasured(skew)), toFailure);
  }, [dispatch, isSignedIn, isOnline, isForeground]);

  useEffect(() => {
    if (!usesLocation || !isForeground) return;
    readPosition().then((position) => dispatch(positionRead(position)), console.warn);
  }, [dispatch, usesLocation, isForeground]);
}
