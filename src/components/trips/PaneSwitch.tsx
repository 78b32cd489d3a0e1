import { Pressable, View } from "react-native";
import { Text } from "../ui";

interface PaneSwitchProps<Pane extends string> {
  panes: Pane[];
  current: Pane;
  labelOf(pane: Pane): string;
  onChange(pane: Pane): void;
}

export function PaneSwitch<Pane extends string>({
  panes,
  current,
  labelOf,
  onChange,
}: PaneSwitchProps<Pane>) {
  return (
    <View role="tablist" className="flex-row rounded-full border border-line bg-card">
      {panes.map((pane) => (
        <Pressable
          key={pane}
          role="tab"
          aria-selected={pane === current}
          onPress={() => onChange(pane)}
          className={`min-h-11 flex-1 items-center justify-center rounded-full px-1 active:opacity-70 ${pane === current ? "bg-action" : "bg-transparent"}`}
        >
          <Text
            variant="smallStrong"
            color={pane === current ? "card" : "ink"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {labelOf(pane)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
