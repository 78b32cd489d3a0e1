import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { Platform, Pressable, View } from "react-native";
import { type Day, formatDay } from "../../../domain/time";
import { palette } from "../../theme";
import { fieldBox, FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { Text } from "./Text";

export interface ClockFieldProps extends FieldFrameProps {
  mode: "date" | "time";
  /** YYYY-MM-DD or HH:mm, in no particular zone. A browser gives "" while it is half typed. */
  value: string;
  onChange(value: string): void;
  earliestDay?: Day;
}

/** The platform's own date or time picker. */
export function ClockField({ mode, value, onChange, earliestDay, ...frame }: ClockFieldProps) {
  const isDate = mode === "date";
  const picker = {
    mode,
    value: parseISO(isDate ? value : `2000-01-01T${value}`),
    minimumDate: earliestDay ? parseISO(earliestDay) : undefined,
    onValueChange: (_: unknown, picked: Date) =>
      onChange(format(picked, isDate ? "yyyy-MM-dd" : "HH:mm")),
  };
  const shown = isDate ? formatDay(value, "EEE d MMM yyyy") : value;

  return (
    <FieldFrame {...frame}>
      {Platform.OS === "android" ? (
        <Pressable
          role="button"
          aria-label={`${frame.label}, ${shown}`}
          onPress={() => DateTimePickerAndroid.open(picker)}
          className={`justify-center active:opacity-70 ${fieldBox(frame.error)}`}
        >
          <Text>{shown}</Text>
        </Pressable>
      ) : (
        <View className="min-h-12 items-start justify-center">
          <DateTimePicker
            {...picker}
            aria-label={frame.label}
            display="compact"
            accentColor={palette.action}
          />
        </View>
      )}
    </FieldFrame>
  );
}
