export interface ChatTurn {
  role: "system" | "user";
  content: string;
}

export interface LanguageModel {
  /** Yields the reply's text as it is written. Throws on a refusal, and as soon as `signal` aborts. */
  complete(turns: ChatTurn[], signal: AbortSignal): AsyncIterable<string>;
}
