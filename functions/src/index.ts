import { PUBLIC_PHOTON_URL } from "../../domain/places";
import { createFunctions } from "./createFunctions";

export = createFunctions({
  payments: null,
  media: null,
  languageModel: null,
  socialTransport: fetch,
  photonUrl: process.env.PHOTON_URL || PUBLIC_PHOTON_URL,
});
