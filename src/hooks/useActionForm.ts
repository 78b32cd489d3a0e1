import { zodResolver } from "@hookform/resolvers/zod";
import { type DefaultValues, type FieldValues, useForm } from "react-hook-form";
import type { z } from "zod";
import { useAction } from "./useAction";

/** A form with one button, which checks the values against `schema` and then sends them. */
export function useActionForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
  send: (values: Parsed) => Promise<unknown>,
) {
  const { control, handleSubmit, formState } = useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { run, isBusy, failure } = useAction(send);
  const submit = () => handleSubmit((values) => run(values))();
  return { control, submit, isBusy, failure, isDirty: formState.isDirty };
}
