import { editOf, listingContent, losesApproval } from "../../domain/catalogue/listing";
import { typedTags } from "../../domain/catalogue/review";
import { BLANK_LISTING, listingAsTyped, typedListing } from "../../domain/catalogue/typedListing";
import { anExperience } from "../support/models";

function read(changes) {
  const typed = { ...listingAsTyped(anExperience()), ...changes };
  const { data, error } = typedListing(typed.currency).safeParse(typed);
  return data ?? Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
}

test.each([
  [{ price: "12,50" }, { priceMinor: 1250 }],
  [{ price: "€ 12.5" }, { priceMinor: 1250 }],
  [{ price: "0" }, { priceMinor: 0 }],
  [{ price: "8,500", currency: "JPY" }, { priceMinor: 8500 }],
  [
    { durationMin: " ９０ ", title: "  Owl walk " },
    { durationMin: 90, title: "Owl walk" },
  ],
  [{ price: "1,250" }, { price: expect.stringContaining("Do you mean") }],
  [{ durationMin: "2 h" }, { durationMin: expect.stringContaining("whole number") }],
  [{ cancelHoursBefore: "" }, { cancelHoursBefore: expect.stringContaining("0 to 720") }],
  [{ title: "x".repeat(81) }, { title: "Use at most 80 characters." }],
])("the form reads %j", (typed, outcome) => {
  expect(read(typed)).toMatchObject(outcome);
});

test("a blank form names every missing field at once", () => {
  expect(Object.keys(read(BLANK_LISTING)).sort()).toEqual(
    ["title", "description", "category", "durationMin", "address", "timeZone", "price"].sort(),
  );
});

test.each(["EUR", "JPY", "KWD"])("opening and saving a %s listing changes nothing", (currency) => {
  const listing = anExperience({ currency, priceMinor: 1250 });
  const saved = read(listingAsTyped(listing));
  expect(saved).toEqual(listingContent.parse(listing));
  expect(losesApproval(listing, saved)).toBe(false);
});

test("an edit leaves an approved listing's category to the curators", () => {
  const content = read({ category: "food" });
  expect(editOf(anExperience({ approvedAt: 1 }), content)).not.toHaveProperty("category");
  expect(editOf(anExperience({ status: "draft" }), content).category).toBe("food");
});

test("tags are read as people type them", () => {
  expect(typedTags.parse(" Night, open water;; #night #Lanterns,")).toEqual([
    "night",
    "open water",
    "lanterns",
  ]);
  expect(() => typedTags.parse("a,b,c,d,e,f,g,h,i")).toThrow("at most 8 tags");
});
