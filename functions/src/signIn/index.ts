import { onRequest } from "firebase-functions/https";
import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";
import { openAccount, readClock } from "./openAccount";
import { returnAddress } from "./returnAddress";

export function signInFunctions(backend: Backend) {
  return {
    ...callables(backend, [openAccount, readClock]),
    signInReturn: onRequest((request, response) => {
      const address = returnAddress(request.body, process.env.WEB_APP_URL);
      if (address) response.redirect(303, address);
      else
        response
          .status(400)
          .type("text")
          .send("This isn't a sign-in reply. Start again from the app.");
    }),
  };
}
