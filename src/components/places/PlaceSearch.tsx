import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type Place, PLACE_QUERY_LIMIT } from "../../../domain/places";
import type { Remote } from "../../types/remote";
import { Button, Card, FactRow, Field, type FieldProps, Notice, Spinner, Text } from "../ui";

interface PlaceSearchProps extends FieldProps {
  text: string;
  /** Null until enough has been typed. */
  results: Remote<Place[]> | null;
  onPick(place: Place): void;
}

export function PlaceSearch({ text, results, onPick, ...field }: PlaceSearchProps) {
  return (
    <View className="gap-3">
      <Field
        value={text}
        maxLength={PLACE_QUERY_LIMIT}
        autoCorrect={false}
        enterKeyHint="search"
        {...field}
      />
      {results && <PlaceResults results={results} onPick={onPick} />}
    </View>
  );
}

function PlaceResults({
  results,
  onPick,
}: {
  results: Remote<Place[]>;
  onPick(place: Place): void;
}) {
  const { t } = useTranslation();
  if (results.error) {
    return (
      <Notice message={results.error.message}>
        <Button isCompact variant="outline" label={t("common.retry")} onPress={results.refetch} />
      </Notice>
    );
  }
  if (!results.data) return <Spinner />;
  if (results.data.length === 0)
    return <Notice tone="neutral" message={t("common.places.noMatch")} />;
  return (
    <Card>
      {results.data.map((place, index) => (
        <FactRow
          key={index}
          icon="map-pin"
          title={place.name}
          detail={place.region}
          onPress={() => onPick(place)}
        />
      ))}
      <Text variant="small" color="muted" className="text-right">
        {t("common.places.credit")}
      </Text>
    </Card>
  );
}
