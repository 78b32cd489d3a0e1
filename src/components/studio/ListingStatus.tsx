import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Experience, ExperienceStatus } from "../../../domain/catalogue/experience";
import type { Tone } from "../../theme";
import { Badge, Notice, Text } from "../ui";

const STATUS_TONES: Record<ExperienceStatus, Tone> = {
  draft: "neutral",
  pending: "caution",
  approved: "good",
  rejected: "bad",
  archived: "neutral",
};

export function ListingStatus({
  status,
  rejectReason,
}: Pick<Experience, "status" | "rejectReason">) {
  const { t } = useTranslation();
  return (
    <View className="items-start gap-1 pt-1">
      <Badge label={t(`studio.status.${status}`)} tone={STATUS_TONES[status]} />
      {status === "rejected" && rejectReason ? (
        <Text variant="small" color="bad" numberOfLines={2}>
          {rejectReason}
        </Text>
      ) : null}
    </View>
  );
}

/** What the status means for the host. */
export function ListingStanding({
  listing: { status, rejectReason = "" },
}: {
  listing: Experience;
}) {
  const { t } = useTranslation();
  const message = t(`studio.listing.standing.${status}`, { reason: rejectReason });
  return <Notice tone={STATUS_TONES[status]} message={message} />;
}
