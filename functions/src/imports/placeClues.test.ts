import { placeClues } from "./placeClues";

const texts = (caption) => placeClues(caption).map(({ text }) => text);

test.each([
  ["Wow 📍 Time Out Market, Lisbon 🍤 go hungry", ["Time Out Market, Lisbon"]],
  ["📍: St. Dunstan in the East. Go early", ["St. Dunstan in the East", "East"]],
  ["Location: Teufelsberg - bring a torch", ["Teufelsberg"]],
  ["📍新宿ゴールデン街\nおすすめ", ["新宿ゴールデン街"]],
  ["Sunday in Lisbon, at the Miradouro da Graça with Ana", ["Miradouro da Graça", "Lisbon"]],
  [
    "#fyp #visitlisbon #LXFactory #tokyofood #golden_gai",
    ["LX Factory", "golden gai", "lisbon", "tokyo"],
  ],
  ["📍Alfama\nLost in Alfama #alfama", ["Alfama"]],
  ["so good in December #sunset #travel #hiddengems #foodie", []],
])("reads %j", (caption, expected) => {
  expect(texts(caption)).toEqual(expected);
});

test("trusts a pin over a phrase, and a phrase over a hashtag", () => {
  expect(texts("#Berlin A night in Kreuzberg 📍 Markthalle Neun")).toEqual([
    "Markthalle Neun",
    "Kreuzberg",
    "Berlin",
  ]);
});
