import type { Providers } from "../../functions/src/platform/backend";
import {
  chatCompletionsModel,
  configuredModel,
} from "../../functions/src/providers/chatCompletions";
import { standInMediaRemover } from "./media/remover";
import { standInProcessor } from "./payments/client";
import { standInSocialTransport } from "./social/transport";

/** The server's clients for the stand-ins at `url`. */
export function standInProviders(url: string): Providers {
  return {
    payments: standInProcessor(`${url}/payments`),
    media: standInMediaRemover(`${url}/media`),
    languageModel: configuredModel(process.env) ?? chatCompletionsModel({ url: `${url}/model/v1` }),
    socialTransport: standInSocialTransport(`${url}/social`),
    photonUrl: `${url}/photon`,
  };
}
