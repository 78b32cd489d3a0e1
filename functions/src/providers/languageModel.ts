export interface ChatTurn {
  role: "system" | "user";
  content: string;
}

export interface LanguageModel {
  /** Yields the reply's text as it is written. */
  complete(turns: ChatTurn[], signal: AbortSignal): AsyncIterable<string>;
}
