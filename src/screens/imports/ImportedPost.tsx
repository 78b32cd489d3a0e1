import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ImportPreview } from "../../../domain/imports/socialImport";
import { placeStop } from "../../../domain/trips/stops";
import { ExperienceList } from "../../components/cards/ExperienceList";
import { PostCard } from "../../components/imports/PostCard";
import {
  Button,
  Card,
  FactRow,
  Loadable,
  Notice,
  ScreenBody,
  ScreenFooter,
  Section,
  Text,
} from "../../components/ui";
import { usePostPlace } from "../../hooks/imports/usePostPlace";
import { AddToItinerarySheet } from "../trips/AddToItinerarySheet";
import { PostPlaceSheet } from "./PostPlaceSheet";

/** The Import screen's body and footer once there is a post to show. */
export function ImportedPost({ post }: { post: ImportPreview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { place, setPlace, matches } = usePostPlace(post);
  const [sheet, setSheet] = useState<"place" | "itinerary">();
  const closeSheet = () => setSheet(undefined);

  return (
    <>
      <ScreenBody>
        <PostCard post={post} />
        {place ? (
          <Section title={t(place === post.place ? "imports.guessedPlace" : "imports.place")}>
            <Card className="gap-1 p-3">
              <FactRow icon="map-pin" title={place.name} detail={place.region} />
              <View className="flex-row items-center gap-2">
                <Text variant="small" color="muted" className="flex-1 pl-1">
                  {place.lat !== undefined && t("common.places.credit")}
                </Text>
                <Button
                  isCompact
                  variant="tint"
                  label={t("imports.changePlace")}
                  onPress={() => setSheet("place")}
                />
              </View>
            </Card>
          </Section>
        ) : (
          <Notice tone="action" icon="map-pin" message={t("imports.noPlace")} />
        )}
        {Boolean(place ?? post.caption) && (
          <Section title={t("imports.matches")}>
            <Loadable remote={matches}>
              {(experiences) =>
                experiences.length > 0 ? (
                  <ExperienceList
                    experiences={experiences}
                    onOpen={(experienceId) => navigation.navigate("Experience", { experienceId })}
                  />
                ) : (
                  <Text color="muted">{t("imports.noMatches")}</Text>
                )
              }
            </Loadable>
          </Section>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          icon={place ? "plus" : "edit-3"}
          label={t(place ? "imports.add" : "imports.typePlace")}
          onPress={() => setSheet(place ? "itinerary" : "place")}
        />
      </ScreenFooter>
      {sheet === "place" && <PostPlaceSheet onPick={setPlace} onClose={closeSheet} />}
      {sheet === "itinerary" && place && (
        <AddToItinerarySheet
          stop={placeStop(place, post.url)}
          onClose={closeSheet}
          onAdded={(itineraryId) => navigation.navigate("Itinerary", { itineraryId })}
        />
      )}
    </>
  );
}
