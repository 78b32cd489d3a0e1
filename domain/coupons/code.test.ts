import { couponCode } from "./code";

test.each([
  " nightowl ",
  "Night Owl",
  "night-owl",
  "NIGHT–OWL",
  "NIGHT−OWL",
  "ｎｉｇｈｔーｏｗｌ",
  "\ufeffNIGHT\u200bOWL\u200e\n",
  "NIGHT\u00adOWL\ufe0f",
  "nıghtowl",
])("reads %j as NIGHTOWL", (typed) => {
  expect(couponCode.parse(typed)).toBe("NIGHTOWL");
});

test.each([
  ["a slash", "NIGHT/OWL", "only the letters"],
  ["a path", "..", "only the letters"],
  ["a batch's id", "BATCH_1", "only the letters"],
  ["a huge code", "A".repeat(100_000), "at most 32"],
  ["only decoration", " - ", "Type a code"],
])("refuses %s", (_, typed, problem) => {
  expect(couponCode.safeParse(typed).error.issues[0].message).toContain(problem);
});
