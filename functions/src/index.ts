import { PUBLIC_PHOTON_URL } from "../../domain/places";
import { createFunctions } from "./createFunctions";
import { configuredModel } from "./providers/chatCompletions";

export = createFunctions({
  payments: null,
  media: null,
  languageModel: configuredModel(process.env),
  socialTransport: fetch,
  photonUrl: process.env.PHOTON_URL || PUBLIC_PHOTON_URL,
});
