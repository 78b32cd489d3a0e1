import express from "express";
import { photonRouter } from "../../dev/standIns/photon/server";
import { photonParams, readPhotonReply } from "../../domain/places";
import { listenDuringTests } from "../support/listen";

const server = listenDuringTests(express().use(photonRouter()));

async function search(query) {
  const response = await fetch(`${server.url}/api/?${new URLSearchParams(photonParams(query))}`);
  return readPhotonReply(await response.json());
}

it.each([
  [" LISB ", "Lisbon"],
  ["Lisboa", "Lisbon"],
  ["munchen", "Munich"],
  ["Reykjavík", "Reykjavik"],
  ["sao paulo, brazil", "São Paulo"],
])("finds the city typed as %p", async (text, name) => {
  expect(await search({ text, citiesOnly: true })).toMatchObject([{ name }]);
});

it("finds a landmark with its position, unless only cities are asked for", async () => {
  expect(await search({ text: "belem tower lisbon" })).toEqual([
    { name: "Belém Tower", region: "Lisbon, Portugal", lat: 38.6916, lon: -9.216 },
  ]);
  expect(await search({ text: "belem tower", citiesOnly: true })).toEqual([]);
});

it("puts the namesake nearest to the given position first", async () => {
  const regions = async (near) =>
    (await search({ text: "Lagos", citiesOnly: true, near })).map((p) => p.region);
  expect(await regions(undefined)).toEqual(["Nigeria", "Portugal"]);
  expect(await regions({ lat: 38.7, lon: -9.1 })).toEqual(["Portugal", "Nigeria"]);
});

it.each(["limit=5", "q=a&layer[]=city", "q=a&layer=town", "q=a&lang=pt", "q=a&lat=91&lon=0"])(
  "refuses ?%s, as Photon does",
  async (query) => {
    expect((await fetch(`${server.url}/api/?${query}`)).status).toBe(400);
  },
);
