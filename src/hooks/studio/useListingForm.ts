import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { type Experience, LISTING_LIMITS } from "../../../domain/catalogue/experience";
import type { ListingContent } from "../../../domain/catalogue/listing";
import {
  BLANK_LISTING,
  listingAsTyped,
  type TypedListing,
  typedListing,
} from "../../../domain/catalogue/typedListing";
import type { Place } from "../../../domain/places";
import { toFailure } from "../../api/failure";
import { lookUpTimeZone } from "../../api/listings";
import { useDiscardGuard } from "../useDiscardGuard";
import { useClipChoice } from "./useClipChoice";
import { type SaveGoal, useListingSave } from "./useListingSave";

export function useListingForm(existing?: Experience) {
  const navigation = useNavigation();
  const { control, formState, handleSubmit, getValues, setValue } = useForm<
    TypedListing,
    unknown,
    ListingContent
  >({
    defaultValues: existing ? listingAsTyped(existing) : BLANK_LISTING,
    resolver: (typed, ...rest) => zodResolver(typedListing(typed.currency))(typed, ...rest),
  });
  const { clip, gallery } = useClipChoice();
  const [goal, setGoal] = useState<SaveGoal>("keep");
  const hasVideo = Boolean(clip ?? existing?.videoId);

  const allowLeaving = useDiscardGuard(formState.isDirty || Boolean(clip));
  const saving = useListingSave(existing, clip, (experienceId) => {
    allowLeaving();
    navigation.dispatch(StackActions.popTo("Listing", { experienceId }));
  });

  function save(wanted: SaveGoal) {
    setGoal(wanted);
    return handleSubmit(
      (content) => (hasVideo || wanted === "keep") && saving.run(content, wanted),
    )();
  }

  async function meetAt(place: Place) {
    const address = [place.name, place.region].filter(Boolean).join(", ");
    setValue("lat", place.lat);
    setValue("lon", place.lon);
    setValue("address", address.slice(0, LISTING_LIMITS.address), {
      shouldDirty: true,
      shouldValidate: true,
    });
    // The old zone may be wrong for the new place. If none is proposed, the field asks for one.
    setValue("timeZone", "");
    const timeZone = await lookUpTimeZone(place).catch((error: unknown) => void toFailure(error));
    if (getValues("lat") === place.lat && !getValues("timeZone")) {
      setValue("timeZone", timeZone ?? "", { shouldValidate: true });
    }
  }

  return {
    control,
    clip,
    gallery,
    meetAt,
    save,
    goal,
    saving,
    invalidFields: Object.keys(formState.errors).concat(
      goal === "submit" && !hasVideo ? "video" : [],
    ),
  };
}

export type ListingFormState = ReturnType<typeof useListingForm>;
