import type { z } from "zod";

/** A callable's name, input rules and result, declared once for the app and the server. */
export interface Contract<Input extends z.ZodType = z.ZodType, Result = unknown, Chunk = unknown> {
  name: string;
  input: Input;
  /** Carries the types only; never set. */
  types?: { result: Result; chunk: Chunk };
}

/** `contract("name", schema).gives<Result>()`. A streaming callable also names its chunk type. */
export function contract<Input extends z.ZodType>(name: string, input: Input) {
  return {
    gives: <Result = void, Chunk = never>(): Contract<Input, Result, Chunk> => ({ name, input }),
  };
}

/** Both SDKs would send an undefined field as null, which an optional field doesn't allow. */
export function withoutBlanks(message: unknown): unknown {
  return JSON.parse(JSON.stringify(message ?? null));
}
