import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Experience } from "../../../domain/catalogue/experience";
import { liveExperience } from "../../api/experiences";
import { EmptyState, Loadable } from "../../components/ui";
import { useAccount } from "../../hooks/account/useAccount";
import { useLive } from "../../hooks/useLive";

interface OwnListingProps {
  id: string;
  children(listing: Experience): ReactNode;
}

/** Loads one of the signed-in host's listings. */
export function OwnListing({ id, children }: OwnListingProps) {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Loadable remote={useLive(liveExperience(id))}>
      {(listing) =>
        listing?.hostId === account.id ? (
          children(listing)
        ) : (
          <EmptyState icon="search" title={t("studio.listing.gone")} />
        )
      }
    </Loadable>
  );
}
