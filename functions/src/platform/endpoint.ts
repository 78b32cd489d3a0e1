import type { z } from "zod";
import type { Account, Role } from "../../../domain/accounts/account";
import type { Contract } from "../../../domain/contract";
import { Refusal } from "../../../domain/refusal";
import { type Instant, SECOND } from "../../../domain/time";
import type { Backend } from "./backend";
import { deletionMarker, users } from "./collections";

export interface Caller {
  id: string;
  email: string;
  signedInAt: Instant;
  /** Absent until `openAccount` has run. */
  account?: Account;
}

/** The part of a callable's request that handlers depend on. */
export interface EndpointRequest<Chunk = unknown> {
  data: unknown;
  auth?: { uid: string; token: { email?: string; auth_time: number } };
  stream?: { sendChunk(chunk: Chunk): Promise<unknown>; signal: AbortSignal };
}

export interface EndpointOptions {
  /** Checked against the stored role, since a token's claim can be an hour old. */
  role?: Role;
  /** Lets a half-deleted account in, so that it can finish leaving. */
  admitsDeleted?: boolean;
  timeoutSeconds?: number;
}

export interface Endpoint<Result = unknown, Chunk = unknown> {
  name: string;
  options: EndpointOptions;
  run(backend: Backend, request: EndpointRequest<Chunk>): Promise<Result>;
}

interface Call<Input, Chunk> {
  caller: Caller;
  input: Input;
  stream: EndpointRequest<Chunk>["stream"];
}

/** Joins a contract to its handler, which runs only for an admitted caller with valid input. */
export function endpoint<Input extends z.ZodType, Result, Chunk>(
  contract: Contract<Input, Result, Chunk>,
  options: EndpointOptions,
  handle: (backend: Backend, call: Call<z.output<Input>, Chunk>) => Promise<NoInfer<Result>>,
): Endpoint<Result, Chunk> {
  return {
    name: contract.name,
    options,
    async run(backend, { auth, data, stream }) {
      const caller = await admit(backend, auth, options);
      return handle(backend, { caller, input: parseInput(contract.input, data), stream });
    },
  };
}

async function admit(
  { db }: Backend,
  auth: EndpointRequest["auth"],
  options: EndpointOptions,
): Promise<Caller> {
  if (!auth) throw new Refusal("signed-out");
  const [stored, marker] = await Promise.all([
    users(db).doc(auth.uid).get(),
    deletionMarker(db, auth.uid).get(),
  ]);
  if (marker.exists && !options.admitsDeleted) {
    throw new Refusal("signed-out", "This account has been deleted.");
  }
  const account = stored.data();
  if (options.role && account?.role !== options.role) {
    throw new Refusal("forbidden", `Only a ${options.role} can do that.`);
  }
  const { email = "", auth_time } = auth.token;
  return { id: auth.uid, email, signedInAt: auth_time * SECOND, account };
}

function parseInput<Input extends z.ZodType>(schema: Input, data: unknown): z.output<Input> {
  const parsed = schema.safeParse(data ?? {});
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = issue?.path.join(".") || "request";
  const problem = issue?.message ?? "";
  throw new Refusal("invalid-input", `${field}: ${problem}`, { field, problem });
}
