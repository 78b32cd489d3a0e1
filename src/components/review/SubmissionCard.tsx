import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import { Badge, Card, Icon, Poster, Text } from "../ui";

/** Shows no price, because nothing has yet checked that a pending listing's currency exists. */
export function SubmissionCard({ listing, onPress }: { listing: Experience; onPress(): void }) {
  const { t } = useTranslation();
  const { title, hostName = t("experience.someHost"), rejectReason, approvedAt } = listing;
  const history = rejectReason ? "resubmitted" : approvedAt ? "changed" : "new";
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 p-3">
      <Poster of={listing} className="h-20 w-16 rounded-field" />
      <View className="flex-1 items-start gap-1">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {hostName}
        </Text>
        <Badge
          tone={history === "new" ? "action" : "caution"}
          label={t(`review.history.${history}`)}
        />
      </View>
      <Icon name="chevron-right" size={18} color="muted" />
    </Card>
  );
}
