import type { Providers } from "../../functions/src/platform/backend";
import { standInMediaRemover } from "./media/remover";
import { standInProcessor } from "./payments/client";

/** The server's clients for the stand-ins at `url`. */
export function standInProviders(url: string): Providers {
  return {
    payments: standInProcessor(`${url}/payments`),
    media: standInMediaRemover(`${url}/media`),
    languageModel: null,
    socialTransport: () => Promise.reject(new Error("No social stand-in is connected.")),
    photonUrl: `${url}/photon`,
  };
}
