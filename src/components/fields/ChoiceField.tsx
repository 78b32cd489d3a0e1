import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { type Choice, searchChoices } from "../../utils/choices";
import { Card, Field, type FieldFrameProps, Icon, Notice, selectedState, Text } from "../ui";
import { SheetField } from "./SheetField";

const MOST_SHOWN = 30;

export interface ChoiceFieldProps extends FieldFrameProps {
  /** Empty while nothing is chosen. */
  value: string;
  onChange(value: string): void;
}

interface ChoiceSearchProps {
  /** The likeliest first. */
  choices: Choice[];
  searchLabel: string;
}

/** One value out of a list too long to scroll through. */
export function ChoiceField({
  choices,
  searchLabel,
  shown,
  value,
  onChange,
  ...frame
}: ChoiceFieldProps & ChoiceSearchProps & { shown: string }) {
  return (
    <SheetField shown={shown} {...frame}>
      {(close) => (
        <ChoiceSearch
          {...{ choices, searchLabel, value }}
          onChange={(picked) => {
            close();
            onChange(picked);
          }}
        />
      )}
    </SheetField>
  );
}

function ChoiceSearch({
  choices,
  searchLabel,
  value,
  onChange,
}: ChoiceSearchProps & Pick<ChoiceFieldProps, "value" | "onChange">) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const matches = searchChoices(choices, text);

  return (
    <>
      <Field
        label={searchLabel}
        value={text}
        onChangeText={setText}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {matches.length === 0 ? (
        <Notice tone="neutral" message={t("studio.fields.noMatch")} />
      ) : (
        <Card className="gap-2 p-4">
          {matches.slice(0, MOST_SHOWN).map((choice) => (
            <Pressable
              key={choice.value}
              role="button"
              {...selectedState(choice.value === value)}
              onPress={() => onChange(choice.value)}
              className="min-h-11 flex-row items-center gap-3 active:opacity-70"
            >
              <View className="flex-1">
                <Text variant="strong">{choice.title}</Text>
                <Text variant="small" color="muted" numberOfLines={1}>
                  {choice.detail}
                </Text>
              </View>
              {choice.value === value && <Icon name="check" color="action" />}
            </Pressable>
          ))}
        </Card>
      )}
      {matches.length > MOST_SHOWN && (
        <Notice
          tone="neutral"
          message={t("studio.fields.more", { count: matches.length - MOST_SHOWN })}
        />
      )}
    </>
  );
}
