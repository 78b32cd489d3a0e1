import { keptAsText } from "./csv";

it.each([
  "007",
  "1E5",
  "MAR25",
  "25DECEMBER",
  "9PM",
  "TRUE",
  "346E-4679",
  "1/2",
  "12345678901234567890",
])("marks %s, which a spreadsheet would turn into a value", (text) =>
  expect(keptAsText(text)).toBe(`'${text}`),
);

it.each(["JAUNT20", "MARKET25", "MAY", "K7QM-4XTD", "3 bridges by night", "3時のお茶"])(
  "leaves %s alone",
  (text) => expect(keptAsText(text)).toBe(text),
);
