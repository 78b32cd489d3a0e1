import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  useForm,
  useWatch,
} from "react-hook-form";
import {
  blankDraft,
  type CouponDraft,
  draftLike,
  type EditDraft,
  editDraftOf,
  readDraft,
  readEditDraft,
  type Reading,
} from "../../../domain/couponConsole/drafts";
import type { CampaignSummary } from "../../../domain/couponConsole/report";
import { createCoupon, createCouponBatch, editCoupon } from "../../api/couponConsole";
import { useAppDispatch } from "../../store";
import { refreshConsole } from "../../store/couponConsole";
import { useAction } from "../useAction";
import { useDiscardGuard } from "../useDiscardGuard";
import { useNow } from "../useNow";

/** A form that shows each problem under its field, whether the rules or the server found it. */
function useDraftForm<Draft extends FieldValues, Input extends object, Result>(
  defaultValues: DefaultValues<Draft>,
  read: (draft: Draft) => Reading<Input>,
  send: (input: Input) => Promise<Result>,
  onSaved: (result: Result) => void,
) {
  const dispatch = useAppDispatch();
  const { control, handleSubmit, setError, subscribe, trigger, formState } = useForm<
    Draft,
    unknown,
    object
  >({
    defaultValues,
    mode: "onTouched",
    resolver(draft) {
      const { input, problems } = read(draft);
      if (input) return { values: input, errors: {} };
      const errors = Object.entries(problems).map(([field, message]) => [
        field,
        { type: "rules", message },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Draft> };
    },
  });
  // Mending one field can clear another's problem, as a currency does for the amounts.
  useEffect(() => {
    if (!formState.isSubmitted) return;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => type === "change" && void trigger(),
    });
  }, [formState.isSubmitted, subscribe, trigger]);

  const markSaved = useDiscardGuard(formState.isDirty);
  const isField = (name: unknown): name is Path<Draft> => String(name) in defaultValues;

  const { run, isBusy, failure } = useAction(
    async (input: Input) => {
      const result = await send(input);
      await dispatch(refreshConsole());
      markSaved();
      onSaved(result);
    },
    {
      onFailure({ facts: { field }, message }) {
        if (isField(field)) setError(field, { message }, { shouldFocus: true });
      },
    },
  );

  return {
    control,
    submission: {
      onSubmit: () => handleSubmit((input) => run(input as Input))(),
      isBusy,
      problemCount: formState.isSubmitted ? Object.keys(formState.errors).length : 0,
      failure: isField(failure?.facts.field) ? undefined : failure,
    },
  };
}

export function useNewCouponForm(
  like: CampaignSummary | undefined,
  onCreated: (campaignId: string) => void,
) {
  const now = useNow();
  const [requestId] = useState(() => randomUUID());
  const [opening] = useState(() =>
    like ? draftLike(like, now) : blankDraft(Intl.DateTimeFormat().resolvedOptions().timeZone, now),
  );
  const form = useDraftForm(
    opening,
    (draft: CouponDraft) => readDraft(draft, requestId),
    (input) => ("prefix" in input ? createCouponBatch(input) : createCoupon(input)),
    ({ code }) => onCreated(code),
  );
  const draft = { ...opening, ...useWatch({ control: form.control }) };
  return { ...form, draft, preview: readDraft(draft, requestId).preview };
}

export function useEditCouponForm(campaign: CampaignSummary, onSaved: () => void) {
  const [opened] = useState(campaign);
  return useDraftForm(
    editDraftOf(opened),
    (draft: EditDraft) => readEditDraft(draft, opened),
    editCoupon,
    onSaved,
  );
}
