import { EventSourceParserStream } from "eventsource-parser/stream";
import { z } from "zod";
import type { LanguageModel } from "./languageModel";

interface ModelServer {
  /** The address that `/chat/completions` follows. It usually ends in `/v1`. */
  url: string;
  name?: string;
  key?: string;
}

const MAX_REPLY_TOKENS = 1200;

// A server that fails midway sends `{ error }` in place of this, which doesn't parse.
const completionChunk = z.object({
  choices: z.array(
    z.object({
      delta: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).optional(),
      finish_reason: z.string().nullish(),
    }),
  ),
});

/** A client for the chat-completions protocol that Ollama, llama.cpp and vLLM share. */
export function chatCompletionsModel({ url, name, key }: ModelServer): LanguageModel {
  return {
    async *complete(messages, signal) {
      const response = await fetch(`${url.replace(/\/$/, "")}/chat/completions`, {
        method: "POST",
        headers: {
          "Content-Type": "application/json",
          ...(key && { Authorization: `Bearer ${key}` }),
        },
        body: JSON.stringify({ model: name, messages, stream: true, max_tokens: MAX_REPLY_TOKENS }),
        signal,
      });
      if (!response.ok || !response.body) {
        throw new Error(`The model's server answered ${response.status}.`);
      }

      const events = response.body
        .pipeThrough(new TextDecoderStream())
        .pipeThrough(new EventSourceParserStream());
      for await (const { data } of events) {
        if (data === "[DONE]") return;
        const [choice] = completionChunk.parse(JSON.parse(data)).choices;
        if (choice?.delta?.refusal || choice?.finish_reason === "content_filter") {
          throw new Error("The model refused to answer.");
        }
        if (choice?.delta?.content) yield choice.delta.content;
      }
    },
  };
}

/** The model that the operator's settings name. There is no default. */
export function configuredModel(settings: NodeJS.ProcessEnv): LanguageModel | null {
  const { LANGUAGE_MODEL_URL: url, LANGUAGE_MODEL_NAME: name, LANGUAGE_MODEL_KEY: key } = settings;
  return url ? chatCompletionsModel({ url, name, key }) : null;
}
