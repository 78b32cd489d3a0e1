import { useState } from "react";
import type { ImportPreview } from "../../../domain/imports/socialImport";
import type { Place } from "../../../domain/places";
import { useImportMatchesQuery } from "../../store/imports";
import { useDestination } from "../account/useDestination";
import { useRequest } from "../useRequest";

/** A place that was typed and not found has only its name. */
export type ChosenPlace = Partial<Place> & { name: string };

/** Where a post is, starting from the server's guess, and the experiences that match it. */
export function usePostPlace(post: ImportPreview) {
  const destination = useDestination();
  const [place, setPlace] = useState<ChosenPlace | undefined>(post.place);

  const matches = useRequest(
    useImportMatchesQuery({
      text: [post.caption, place?.name].join(" "),
      lat: place?.lat ?? destination.lat,
      lon: place?.lon ?? destination.lon,
      isPostsPlace: place?.lat !== undefined,
    }),
  );

  return { place, setPlace, matches };
}
