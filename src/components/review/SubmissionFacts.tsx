import { useTranslation } from "react-i18next";
import type { Experience } from "../../../domain/catalogue/experience";
import { flawIn } from "../../../domain/catalogue/review";
import { formatMoney } from "../../../domain/money";
import { describeZone } from "../../utils/wording";
import { ExperienceFacts } from "../experience/ExperienceFacts";
import { Card, FactRow, Notice, Text } from "../ui";

export function SubmissionFacts({ listing }: { listing: Experience }) {
  const { t } = useTranslation();
  const { hostName = t("experience.someHost"), rejectReason: reason } = listing;
  const flaw = flawIn(listing);
  return (
    <>
      <Notice message={flaw} />
      <Notice tone="caution" message={reason && t("review.lastRejection", { reason })} />
      <Card>
        <Text variant="title">{listing.title}</Text>
        <Text>{listing.description}</Text>
        <FactRow icon="user" title={hostName} />
        <FactRow icon="map-pin" title={listing.address} detail={describeZone(listing.timeZone)} />
        {!flaw && (
          <FactRow
            icon="credit-card"
            title={t("review.price", { price: formatMoney(listing.priceMinor, listing.currency) })}
          />
        )}
      </Card>
      <ExperienceFacts experience={listing} />
    </>
  );
}
