import fc from "fast-check";
import { SAMPLE_CITIES } from "../../dev/catalogue";
import { MODEL_DEADLINES } from "../../domain/mood/recommendation";
import { consult } from "../../functions/src/mood/consult";
import { isOffensive } from "../../functions/src/mood/manners";

const briefing = { maxPicks: 2, experiences: ["a", "b", "c"].map((id) => ({ id })) };
const PICKS = '\n{"ids":["a"]}';

/** Consults a model that writes `pieces`, waiting `pause` before each. */
function hear(pieces, pause = 0) {
  const shown = [];
  const model = {
    async *complete(_turns, signal) {
      for (const piece of pieces) {
        if (pause) {
          await new Promise((resolve, reject) => {
            setTimeout(resolve, pause);
            signal.onabort = () => reject(signal.reason);
          });
        }
        yield piece;
      }
    },
  };
  const stream = { signal: new AbortController().signal, sendChunk: (text) => shown.push(text) };
  return consult(model, briefing, stream).then(
    (advice) => ({ ...advice, shown: shown.join("") }),
    (error) => ({ error: error.message, shown: shown.join("") }),
  );
}

/** Checks what is heard of `output`, wherever its chunks happen to be cut. */
function howeverCut(output, check) {
  const cuts = fc.array(fc.nat(output.length), { size: "medium" });
  const property = fc.asyncProperty(cuts, async (positions) => {
    const edges = [0, ...positions.sort((a, b) => a - b)];
    check(await hear(edges.map((start, index) => output.slice(start, edges[index + 1]))));
  });
  return fc.assert(property, { seed: 9, numRuns: 60 });
}

test("streams exactly the sentences, and none of the JSON", () => {
  const reply = "Darling, hunt shiitake in the hills above Fukuoka. Bring cumin.";
  return howeverCut(`\n ${reply}${PICKS}`, (heard) =>
    expect(heard).toMatchObject({ reply, shown: reply, recommendedIds: ["a"] }),
  );
});

test.each([
  ["Honestly, that is one fucking great plan for tonight.", "Honestly, that is one "],
  ["Let me think about it. You are an idiot", "Let me think about it. You are "],
  ["I had quite forgotten how boring you are, darling.", "I had quite forgotten how "],
])("shows nothing of the offence in %j", (reply, harmless) =>
  howeverCut(reply + PICKS, ({ error, shown }) => {
    expect(error).toMatch("offensive");
    expect(harmless.slice(0, shown.length)).toBe(shown);
  }),
);

test("reads fenced JSON, and keeps the best of the ids that it offered", async () => {
  const heard = await hear(['Go.\n```json\n{ "ids": ["x", "c", 7, "c", null, "a", "b"] }\n```']);
  expect(heard).toMatchObject({ reply: "Go.", recommendedIds: ["c", "a"] });
});

test.each([
  ["a refusal in prose", "I'm sorry, but I can't help with that."],
  ["only made-up ids", 'Go.\n{"ids":["x"]}'],
  ["JSON of another shape", 'Go.\n{"ids":"a"}'],
  ["no sentences", PICKS],
  ["no end", "la ".repeat(2000) + PICKS],
])("gives up on %s", async (_, output) => {
  expect(await hear([output])).toHaveProperty("error");
});

describe("deadlines", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
  const { silence, total } = MODEL_DEADLINES;

  test.each([
    ["went silent", silence + 1, silence],
    ["took too long", silence - 1, total],
  ])("gives up on a model that %s", async (why, pause, deadline) => {
    const heard = hear([..."Slowly does it.", PICKS], pause);
    await jest.advanceTimersByTimeAsync(deadline);
    expect((await heard).error).toMatch(why);
  });
});

test("Bored AI may quote any sample listing", () => {
  const texts = SAMPLE_CITIES.flatMap(({ listings }) =>
    listings.flatMap(({ title, description, address }) => [title, description, address]),
  );
  expect(texts.filter(isOffensive)).toEqual([]);
});
