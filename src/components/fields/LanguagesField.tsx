import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LISTING_LIMITS } from "../../../domain/catalogue/experience";
import { LANGUAGE_NAMES, languageName } from "../../constants/languages";
import { Button, Chip, type FieldFrameProps, Text } from "../ui";
import { SheetField } from "./SheetField";

interface LanguagesFieldProps extends FieldFrameProps {
  value: string[];
  onChange(codes: string[]): void;
}

export function LanguagesField({ value, onChange, ...frame }: LanguagesFieldProps) {
  const { t } = useTranslation();
  const toggle = (code: string) =>
    onChange(value.includes(code) ? value.filter((other) => other !== code) : [...value, code]);

  return (
    <SheetField shown={value.map(languageName).join(", ")} {...frame}>
      {(close) => (
        <>
          <Text color="muted">
            {t("studio.fields.languages", { most: LISTING_LIMITS.languages })}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {Object.entries(LANGUAGE_NAMES).map(([code, name]) => (
              <Chip
                key={code}
                label={name}
                isSelected={value.includes(code)}
                onPress={() => toggle(code)}
              />
            ))}
          </View>
          <Button label={t("common.done")} onPress={close} />
        </>
      )}
    </SheetField>
  );
}
