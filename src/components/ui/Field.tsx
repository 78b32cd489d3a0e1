import type { ReactNode, Ref } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { TextInput, type TextInputProps, View } from "react-native";
import { palette } from "../../theme";
import { fieldBox, FieldFrame, type FieldFrameProps } from "./FieldFrame";

export interface FieldProps extends FieldFrameProps, TextInputProps {
  /** A button beside the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, trailing, ...input }: FieldProps) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View className="flex-row items-center gap-2">
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          textAlignVertical={input.multiline ? "top" : "center"}
          className={`min-w-0 flex-1 py-3 font-body text-field text-ink web:outline-action ${fieldBox(error)} ${input.multiline ? "h-32" : ""}`}
          {...input}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

export interface FormFieldProps<Values extends FieldValues, Parsed> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A `Field` bound to react-hook-form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
