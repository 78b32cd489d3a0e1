import { useRef } from "react";
import { Refusal } from "../../domain/refusal";
import { useServices } from "../services";
import { useAccount } from "./account/useAccount";

/** Stores a file as the signed-in user's. A retried save doesn't send the same file again. */
export function useUpload(whenFailed: string) {
  const { media } = useServices();
  const { id: ownerId } = useAccount();
  const keys = useRef<Record<string, string>>({});

  return async (
    uri: string,
    mimeType: string,
    onProgress: (fraction: number) => void = () => {},
  ) => {
    try {
      if (!media) throw new Error("No media store is connected.");
      return (keys.current[uri] ??= await media.upload({ uri, mimeType, ownerId }, onProgress));
    } catch (error) {
      console.warn(error);
      throw new Refusal("unavailable", whenFailed);
    }
  };
}
