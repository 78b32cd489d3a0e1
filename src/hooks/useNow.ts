import { useEffect, useState } from "react";
import { type Instant, SECOND } from "../../domain/time";
import { useAppSelector } from "../store";

/** The server's time, whatever the phone's clock says, refreshed every `tick`. */
export function useNow(tick = 30 * SECOND): Instant {
  const skew = useAppSelector((state) => state.connection.clockSkew);
  const [phoneTime, setPhoneTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), tick);
    return () => clearInterval(timer);
  }, [tick]);

  return phoneTime + skew;
}
