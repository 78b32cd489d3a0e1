import { isOffensive, showablePart } from "./manners";

test.each([
  "Well, fuck that plan.",
  "What a load of SH1T.",
  "f*ck yes",
  "F u c k it, go dancing.",
  "Ｆｕｃｋ it.",
  "fu\u200Bck it",
  "You are an idiot.",
  "Only a loser stays in.",
  "You’re *so* boring.",
  "you look really ugly today",
  "Go outside, you absolute clown.",
  "Your taste is trash.",
  "I forgot how dull you are.",
  "Nobody likes you.",
  "Get up, you boring little person.",
  "Move, you lazy sod!",
  "Clearly you have no taste.",
])("stops %j", (text) => {
  expect(isOffensive(text)).toBe(true);
});

test.each([
  "Forage shiitake above Fukuoka, then toast some cumin.",
  "Artisanal pissaladière and mole negro, with an assortment of cocktails.",
  "A bass class in Scunthorpe.",
  "Tuesday is boring, and you are not.",
  "You're not lazy, you're conserving energy.",
  "Skip the ugly souvenirs: you deserve a lazy afternoon.",
  "Dumplings in Dumbo.",
  "I'd never give you boring options.",
])("passes %j", (text) => {
  expect(isOffensive(text)).toBe(false);
});

test("holds back half a word without judging it, and the two words before it", () => {
  expect(showablePart("Eat your way round Fuk")).toBe("Eat your ");
  expect(showablePart("I forgot how dull you ")).toBe("I forgot how ");
  expect(() => showablePart("I forgot how dull you are ")).toThrow("offensive");
});
