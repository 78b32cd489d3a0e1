import { blankDraft, draftLike, editDraftOf, readDraft, readEditDraft } from "./drafts";
import { summariseCampaign } from "./report";

const NOW = Date.parse("2027-01-07T20:00:00Z");
const REQUEST_ID = "7c9e6679-7425-40de-944b-e07fc1f90ae7";

const read = (fields) =>
  readDraft({ ...blankDraft("Asia/Tokyo", NOW), code: "owl", value: "20", ...fields }, REQUEST_ID);

const campaign = summariseCampaign(
  {
    ...{ code: "OWL", kind: "fixed", value: 1250, currency: "EUR", minSubtotalMinor: 3000 },
    ...{ maxUses: 50, usedCount: 0, perUserLimit: 2, budgetMinor: 90_000, categories: ["food"] },
    ...{ validFrom: 0, validTo: Date.parse("2027-01-31T23:59:59.999Z"), timeZone: "Europe/Lisbon" },
  },
  NOW,
);

it("starts today by the chosen zone's calendar", () => {
  expect(read({}).input).toMatchObject({
    code: "OWL",
    firstDay: "2027-01-08",
    minSubtotalMinor: 0,
  });
});

it.each([
  [{ kind: "fixed", currency: "EUR", value: "12,50" }, { value: 1250 }],
  [{ kind: "fixed", currency: "EUR", value: "€ 12.5" }, { value: 1250 }],
  [{ kind: "fixed", currency: "JPY", value: "¥1,000" }, { value: 1000 }],
  [{ kind: "fixed", currency: "JPY", maxDiscountMinor: "9" }, { maxDiscountMinor: undefined }],
  [
    { value: " ２０ ％", maxUses: "1,000" },
    { value: 20, maxUses: 1000 },
  ],
  [
    { isBatch: true, prefix: "acme-", size: "5 000" },
    { prefix: "ACME", size: 5000 },
  ],
])("reads %j", (typed, input) => expect(read(typed).input).toMatchObject(input));

it.each([
  [{ value: "12.5" }, { value: "Use a whole number from 1 to 100." }],
  [{ maxUses: "1e3" }, { maxUses: "Use a whole number from 1 to 1,000,000." }],
  [{ kind: "fixed", currency: "EUR", value: "" }, { value: "Use an amount above zero." }],
  [
    { currency: "EUR", budgetMinor: "1,250" },
    { budgetMinor: expect.stringMatching(/1250 or 1.25/) },
  ],
  [{ minSubtotalMinor: "30" }, { currency: "Choose the currency that the amounts are in." }],
])("refuses %j", (typed, problems) => {
  expect(read(typed)).toMatchObject({ input: undefined, problems });
});

it("finds every problem at once", () => {
  const { problems } = read({ code: "", value: "", maxUses: "x", lastDay: "2027-01-01" });
  expect(Object.keys(problems).sort()).toEqual(["code", "lastDay", "maxUses", "value"]);
});

it("knows the terms before the code is typed", () => {
  expect(read({ code: "" }).preview.terms).toMatchObject({ value: 20, perUserLimit: 1 });
});

it("copies a campaign's terms and limits under a new code", () => {
  const { code, validFrom, validTo, ...terms } = campaign.terms;
  expect(read({ ...draftLike(campaign, NOW), code: "LARK" }).input).toMatchObject({
    ...terms,
    ...{ experienceIds: [], firstBookingOnly: false },
    ...{ maxUses: 50, budgetMinor: 90_000, firstDay: "2027-01-07", lastDay: "2027-01-31" },
  });
});

it("sends only the edited fields, and null for a budget that was emptied", () => {
  const edited = (fields) => readEditDraft({ ...editDraftOf(campaign), ...fields }, campaign).input;
  expect(edited({ maxUses: "80" })).toStrictEqual({ code: "OWL", maxUses: 80 });
  expect(edited({ budgetMinor: " " })).toStrictEqual({ code: "OWL", budgetMinor: null });
});
