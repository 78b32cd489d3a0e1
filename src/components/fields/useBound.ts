import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

/** The props that tie a chip, switch or picker to one of a form's values. */
export function useBound<Values extends FieldValues, Name extends FieldPath<Values>, Parsed>(
  control: Control<Values, unknown, Parsed>,
  name: Name,
) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
