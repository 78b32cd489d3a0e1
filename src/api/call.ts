import { getAuth, signOut } from "firebase/auth";
import { FunctionsError, getFunctions, httpsCallable } from "firebase/functions";
import type { z } from "zod";
import { type Contract, withoutBlanks } from "../../domain/contract";

export async function call<Input extends z.ZodType, Result>(
  contract: Contract<Input, Result>,
  input: z.input<Input>,
): Promise<Result> {
  try {
    return (
      await httpsCallable<unknown, Result>(getFunctions(), contract.name)(withoutBlanks(input))
    ).data;
  } catch (error) {
    if (error instanceof FunctionsError && error.code === "functions/unauthenticated")
      await signOut(getAuth());
    throw error;
  }
}
