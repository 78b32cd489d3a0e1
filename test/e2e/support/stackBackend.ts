import { PROJECT_ID } from "../../../dev/ports";
import { standInProviders } from "../../../dev/standIns/providers";
import { openBackend } from "../../support/backend";
import { urlOf } from "../../support/stack";

/** A backend on the project that the app, its functions and the sweep use. */
export function openStackBackend() {
  return openBackend(standInProviders(urlOf("standIns")), PROJECT_ID);
}
