import { useTranslation } from "react-i18next";
import type { BookingStatus } from "../../../domain/booking/booking";
import type { Tone } from "../../theme";
import { Badge } from "../ui";

const STATUS_TONES: Record<BookingStatus, Tone> = {
  held: "caution",
  paid: "good",
  completed: "action",
  refunded: "bad",
  cancelled: "neutral",
  expired: "neutral",
};

export function BookingBadge({ status }: { status: BookingStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`booking.status.${status}`)} />;
}
