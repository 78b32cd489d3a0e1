import type { ReactNode } from "react";
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from "react-hook-form";

interface BoundProps<Values extends FieldValues, Name extends FieldPath<Values>, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: Name;
  children(field: {
    value: FieldPathValue<Values, Name>;
    onChange(value: unknown): void;
    error?: string;
  }): ReactNode;
}

/** Binds any input that takes `value`, `onChange` and `error` to react-hook-form. */
export function Bound<Values extends FieldValues, Name extends FieldPath<Values>, Parsed>({
  control,
  name,
  children,
}: BoundProps<Values, Name, Parsed>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return children({ value, onChange, error: fieldState.error?.message });
}
