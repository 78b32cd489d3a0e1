import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SEARCH_LIMIT } from "../../../domain/couponConsole/contracts";
import { Chip, ChipRow, Field } from "../ui";
import type { ConsoleState } from "./StateBadge";

interface ListFiltersProps<State> {
  label: string;
  example: string;
  text: string;
  onChangeText(text: string): void;
  states: readonly State[];
  filter: State | undefined;
  onChangeFilter(state: State | undefined): void;
}

export function ListFilters<State extends ConsoleState>({
  label,
  example,
  text,
  onChangeText,
  states,
  filter,
  onChangeFilter,
}: ListFiltersProps<State>) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 px-4 pb-2">
      <Field
        label={label}
        placeholder={example}
        value={text}
        onChangeText={onChangeText}
        maxLength={SEARCH_LIMIT}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
      />
      <ChipRow>
        {[undefined, ...states].map((state) => (
          <Chip
            key={state ?? "all"}
            label={t(state ? `couponConsole.states.${state as ConsoleState}` : "couponConsole.all")}
            isSelected={state === filter}
            onPress={() => onChangeFilter(state)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
