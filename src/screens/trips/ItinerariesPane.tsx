import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import type { ItineraryOutline } from "../../../domain/trips/itinerary";
import { Sheet } from "../../components/overlays/Sheet";
import { ItineraryRow } from "../../components/trips/ItineraryRow";
import { OutlineForm } from "../../components/trips/OutlineForm";
import { Button, Chip, ChipRow, EmptyState, Loadable } from "../../components/ui";
import { useOwnList } from "../../hooks/outbox/useOwnList";
import { useItineraries, useSuggestedOutline } from "../../hooks/trips/useItineraries";
import { usePlanner } from "../../hooks/trips/usePlanner";

export function ItinerariesPane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itineraries = useItineraries();
  const { data: items = [] } = useOwnList("itineraryItems");
  const suggestion = useSuggestedOutline();
  const { saveItinerary } = usePlanner();
  const [isCreating, setIsCreating] = useState(false);

  const open = (itineraryId: string) => navigation.navigate("Itinerary", { itineraryId });

  function create(outline: ItineraryOutline) {
    setIsCreating(false);
    const id = saveItinerary(outline);
    if (id) open(id);
  }

  const waysToStart = [
    { icon: "plus", label: t("trips.itineraries.new"), onPress: () => setIsCreating(true) },
    {
      icon: "zap",
      label: t("trips.itineraries.askAi"),
      onPress: () => navigation.navigate("Tabs", { screen: "Mood" }),
    },
    {
      icon: "link",
      label: t("trips.itineraries.import"),
      onPress: () => navigation.navigate("Import"),
    },
  ] as const;

  return (
    <>
      <Loadable remote={itineraries}>
        {(list) => (
          <FlatList
            data={list}
            renderItem={({ item: itinerary }) => (
              <ItineraryRow
                itinerary={itinerary}
                stopCount={items.filter(({ itineraryId }) => itineraryId === itinerary.id).length}
                onPress={() => open(itinerary.id)}
              />
            )}
            initialNumToRender={6}
            contentContainerClassName="grow gap-3 px-4 pb-4 pt-2"
            ListHeaderComponent={
              list.length === 0 ? null : (
                <ChipRow>
                  {waysToStart.map((way) => (
                    <Chip key={way.icon} {...way} />
                  ))}
                </ChipRow>
              )
            }
            ListEmptyComponent={
              <EmptyState icon="map" title={t("trips.itineraries.empty")}>
                {waysToStart.map((way, index) => (
                  <Button key={way.icon} variant={index === 0 ? "primary" : "outline"} {...way} />
                ))}
              </EmptyState>
            }
          />
        )}
      </Loadable>
      {isCreating && (
        <Sheet title={t("trips.itineraries.new")} onClose={() => setIsCreating(false)}>
          <OutlineForm
            outline={suggestion}
            submitLabel={t("trips.itineraries.create")}
            onSubmit={create}
          />
        </Sheet>
      )}
    </>
  );
}
