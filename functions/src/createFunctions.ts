import { accountFunctions } from "./accounts";
import { bookingFunctions } from "./bookings";
import { catalogueFunctions } from "./catalogue";
import { couponFunctions } from "./coupons";
import { feedFunctions } from "./feed";
import { importFunctions } from "./imports";
import { messageFunctions } from "./messages";
import { moodFunctions } from "./mood";
import { type Backend, createBackend, type Providers } from "./platform/backend";
import { signInFunctions } from "./signIn";

/** Every deployed function by name. */
export function createFunctions(providers: Providers) {
  return functionsOn(createBackend(providers));
}

export function functionsOn(backend: Backend) {
  return {
    ...signInFunctions(backend),
    ...accountFunctions(backend),
    ...catalogueFunctions(backend),
    ...feedFunctions(backend),
    ...bookingFunctions(backend),
    ...couponFunctions(backend),
    ...messageFunctions(backend),
    ...moodFunctions(backend),
    ...importFunctions(backend),
  };
}
