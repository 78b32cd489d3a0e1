import { photonParams, readPhotonReply } from "./places";

const feature = (lon, lat, properties) => ({ geometry: { coordinates: [lon, lat] }, properties });

test("drops repeats of one city and keeps its namesake abroad", () => {
  const features = [
    feature(-9.15, 38.74, { name: "Lisbon", city: "Lisbon", country: "Portugal" }),
    feature(-9.13, 38.7, { name: "Lisbon", state: "Estremadura", country: "Portugal" }),
    feature(-80.76, 40.77, { name: "Lisbon", state: "Ohio", country: "United States" }),
  ];
  expect(readPhotonReply({ features })).toEqual([
    { name: "Lisbon", region: "Portugal", lat: 38.74, lon: -9.15 },
    { name: "Lisbon", region: "Ohio, United States", lat: 40.77, lon: -80.76 },
  ]);
});

test("keeps two branches of one shop apart", () => {
  const branch = (street) =>
    feature(13.4, 52.5, { name: "Späti", street, city: "Berlin", country: "Germany" });
  expect(readPhotonReply({ features: [branch("Torstraße"), branch("Weserstraße")] })).toHaveLength(
    2,
  );
});

test("names an address by its street", () => {
  const properties = { street: "Rua Augusta", housenumber: "24", city: "Lisbon" };
  expect(readPhotonReply({ features: [feature(-9.13, 38.71, properties)] })).toMatchObject([
    { name: "Rua Augusta 24", region: "Lisbon" },
  ]);
});

test("sends only the parameters that were asked for", () => {
  expect(photonParams({ text: " Lis ", citiesOnly: true })).toEqual({
    q: "Lis",
    limit: 5,
    layer: "city",
  });
});
