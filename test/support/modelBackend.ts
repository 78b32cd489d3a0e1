import { configuredModel } from "../../functions/src/providers/chatCompletions";
import { openBackend } from "./backend";
import { urlOf } from "./stack";

/** A backend whose real client talks to the stand-in model. `heard` lists each request's turns. */
export function openModelBackend() {
  const model = configuredModel({ LANGUAGE_MODEL_URL: `${urlOf("standIns")}/model/v1/` });
  const heard = [];
  const languageModel = {
    complete(turns, signal) {
      heard.push(turns);
      return model.complete(turns, signal);
    },
  };
  return Object.assign(openBackend({ languageModel }), { heard });
}
