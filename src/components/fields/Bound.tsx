import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useBound } from "./useBound";

interface BoundProps<Values extends FieldValues, Name extends FieldPath<Values>, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: Name;
  children(field: ReturnType<typeof useBound<Values, Name, Parsed>>): ReactNode;
}

/** `useBound` in place, so that a change redraws this field and not the whole form. */
export function Bound<Values extends FieldValues, Name extends FieldPath<Values>, Parsed>({
  control,
  name,
  children,
}: BoundProps<Values, Name, Parsed>) {
  return children(useBound(control, name));
}
