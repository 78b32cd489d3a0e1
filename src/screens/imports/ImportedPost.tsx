import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ImportPreview } from "../../../domain/imports/socialImport";
import { placeStop } from "../../../domain/trips/stops";
import { ExperienceList } from "../../components/cards/ExperienceList";
import { PostCard } from "../../components/imports/PostCard";
import { PlaceSearch } from "../../components/places/PlaceSearch";
import {
  Button,
  Card,
  FactRow,
  Loadable,
  ScreenBody,
  ScreenFooter,
  Section,
  Text,
} from "../../components/ui";
import { usePostPlace } from "../../hooks/imports/usePostPlace";
import { AddToItinerarySheet } from "../trips/AddToItinerarySheet";

/** The Import screen's body and footer once there is a post to show. */
export function ImportedPost({ post }: { post: ImportPreview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { matches, ...choice } = usePostPlace(post);
  const [isAdding, setIsAdding] = useState(false);
  const place = choice.isChanging ? undefined : choice.place;

  return (
    <>
      <ScreenBody>
        <PostCard post={post} />
        {place ? (
          <Section title={t(place === post.place ? "imports.guessedPlace" : "imports.place")}>
            <Card className="flex-row items-center gap-2 p-3">
              <View className="flex-1">
                <FactRow icon="map-pin" title={place.name} detail={place.region} />
              </View>
              <Button
                isCompact
                variant="tint"
                label={t("imports.changePlace")}
                onPress={choice.change}
              />
            </Card>
          </Section>
        ) : (
          <PlaceChooser {...choice} />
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
      {place && (
        <ScreenFooter>
          <Button icon="plus" label={t("imports.add")} onPress={() => setIsAdding(true)} />
        </ScreenFooter>
      )}
      {place && isAdding && (
        <AddToItinerarySheet
          stop={placeStop(place, post.url)}
          onClose={() => setIsAdding(false)}
          onAdded={(itineraryId) => navigation.navigate("Itinerary", { itineraryId })}
        />
      )}
    </>
  );
}

function PlaceChooser({ place, search, choose }: Omit<ReturnType<typeof usePostPlace>, "matches">) {
  const { t } = useTranslation();
  const name = search.text.trim();
  return (
    <>
      <PlaceSearch
        {...search}
        label={t("imports.placeField")}
        placeholder={t("imports.placePlaceholder")}
        onPick={choose}
      />
      {name ? (
        <Button
          variant="outline"
          label={t("imports.useTyped", { name })}
          onPress={() => choose({ name })}
        />
      ) : null}
      {place && (
        <Button
          variant="plain"
          label={t("imports.keepPlace", { name: place.name })}
          onPress={() => choose(place)}
        />
      )}
    </>
  );
}
