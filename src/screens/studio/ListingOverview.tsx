import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import { canBeSubmitted } from "../../../domain/catalogue/listing";
import { ExperienceCard } from "../../components/cards/ExperienceCard";
import { ListingStanding, ListingStatus } from "../../components/studio/ListingStatus";
import { Button, Notice } from "../../components/ui";
import { useListingStatus } from "../../hooks/studio/useListingStatus";

export function ListingOverview({ listing }: { listing: Experience }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: experienceId, status, videoId } = listing;
  const { submit, archive, isBusy, failure } = useListingStatus(experienceId);
  const edit = () => navigation.navigate("ListingForm", { experienceId });

  return (
    <View className="gap-3">
      <ExperienceCard
        experience={listing}
        onPress={() => navigation.navigate("Experience", { experienceId })}
      >
        <ListingStatus status={status} />
      </ExperienceCard>
      <ListingStanding listing={listing} />
      <Notice message={failure?.message} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          className="grow"
          variant="outline"
          icon="edit-2"
          label={t("studio.listing.edit")}
          onPress={edit}
        />
        {status !== "archived" && (
          <Button
            isCompact
            className="grow"
            variant="outline"
            icon="archive"
            label={t("studio.listing.archive")}
            disabled={isBusy}
            onPress={archive}
          />
        )}
      </View>
      {canBeSubmitted(status) && (
        <Button
          isCompact
          label={t(videoId ? "studio.listing.submit" : "studio.listing.addVideo")}
          isBusy={isBusy}
          onPress={videoId ? submit : edit}
        />
      )}
    </View>
  );
}
