import { useState } from "react";
import { App } from "../../App";
import type { Services } from "../../src/services";
import type { PaymentOutcome } from "../../src/services/payments";
import { standInsUrl } from "./addresses";
import { mediaStore } from "./mediaStore";
import { TestCardSheet, type TestCardSheetProps } from "./TestCardSheet";
import { tokenSources } from "./tokenSources";

export function DevApp() {
  const [payment, setPayment] = useState<TestCardSheetProps>();
  const [services] = useState<Services>({
    payments: {
      pay: (bookingId) =>
        new Promise<PaymentOutcome>((onDone) => setPayment({ bookingId, onDone })).finally(() =>
          setPayment(undefined),
        ),
    },
    media: mediaStore,
    tokenSources,
    photonUrl: `${standInsUrl}/photon`,
  });

  return <App services={services}>{payment && <TestCardSheet {...payment} />}</App>;
}
