import { setTimeout as sleep } from "node:timers/promises";
import { GrpcStatus } from "firebase-admin/firestore";
import { Refusal } from "../../../domain/refusal";
import type { Instant } from "../../../domain/time";
import type { Backend } from "./backend";
import { type Read, type Tables, type TableLocations, readWorkingSet } from "./workingSet";

const GROUP_LIMIT = 100;
const ATTEMPTS = 12;
const FIRST_BACKOFF = 20;
const LONGEST_BACKOFF = 1000;
const LOST_RACE = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

export interface Change<State extends Tables<State>> {
  /** Reads every document that `decide` will look at. */
  load(read: Read<State>): Promise<unknown>;
  /** Pure, since it runs again after a lost race. Throwing refuses this change alone. */
  decide(state: State, now: Instant): State;
}

export interface Committed<State> {
  before: State;
  after: State;
}

interface Waiting<State extends Tables<State>> extends Change<State> {
  resolve(committed: Committed<State>): void;
  reject(error: unknown): void;
}

/**
 * Commits changes that compete for the same documents. Those that name one lane wait for the
 * commit under way, are decided one after another in memory, and land in a single batch. Lanes
 * only save work: what keeps other lanes and instances honest is the batch's preconditions.
 */
export function groupCommitter<State extends Tables<State>>(locations: TableLocations<State>) {
  const lanesOf = new WeakMap<Backend, Map<string, Waiting<State>[]>>();

  async function attempt(backend: Backend, group: Waiting<State>[]): Promise<void> {
    const workingSet = await readWorkingSet(backend.db, locations, (read) =>
      Promise.allSettled(group.map(async (change) => change.load(read))),
    );
    let { state } = workingSet;
    const answers = group.map((change, index) => {
      try {
        const loading = workingSet.loaded[index];
        if (loading?.status === "rejected") throw loading.reason;
        const committed = { before: state, after: change.decide(state, backend.now()) };
        state = committed.after;
        return () => change.resolve(committed);
      } catch (error) {
        return () => change.reject(error);
      }
    });
    // A refusal waits for the batch too, since it may rest on an earlier change in the group.
    await workingSet.save(state);
    answers.forEach((answer) => answer());
  }

  async function commitGroup(backend: Backend, group: Waiting<State>[]): Promise<void> {
    for (let tries = 0; tries < ATTEMPTS; tries++) {
      try {
        return await attempt(backend, group);
      } catch (error) {
        if (!LOST_RACE.includes((error as { code: GrpcStatus }).code)) throw error;
        await sleep(Math.random() * Math.min(LONGEST_BACKOFF, FIRST_BACKOFF * 2 ** tries));
      }
    }
    throw new Refusal("busy");
  }

  return function commit(backend: Backend, lane: string, change: Change<State>) {
    const lanes = lanesOf.get(backend) ?? new Map<string, Waiting<State>[]>();
    lanesOf.set(backend, lanes);

    async function drain(queue: Waiting<State>[]) {
      lanes.set(lane, queue);
      while (queue.length > 0) {
        const group = queue.splice(0, GROUP_LIMIT);
        await commitGroup(backend, group).catch((error) =>
          group.forEach(({ reject }) => reject(error)),
        );
      }
      lanes.delete(lane);
    }

    return new Promise<Committed<State>>((resolve, reject) => {
      const waiting = { ...change, resolve, reject };
      const queue = lanes.get(lane);
      if (queue) queue.push(waiting);
      else void drain([waiting]);
    });
  };
}
