import express from "express";
import { once } from "node:events";
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { request } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { standInMediaRemover } from "../../dev/standIns/media/remover";
import { mediaRouter } from "../../dev/standIns/media/server";
import { listenDuringTests } from "../support/listen";

const dataDir = mkdtempSync(path.join(tmpdir(), "oddjaunt-media-"));
const server = listenDuringTests(express().use(mediaRouter(path.join(dataDir, "uploads"))));
afterAll(() => rmSync(dataDir, { recursive: true }));

const send = (key, options?) => fetch(`${server.url}/${key}`, options);
const statusOf = async (key, options?) => (await send(key, options)).status;
const upload = (key, body = "film") => statusOf(key, { method: "PUT", body });

it("serves part of an upload, and never overwrites it", async () => {
  expect(await upload("ana/clip.mp4", "0123456789")).toBe(201);
  expect(await upload("ana/clip.mp4", "other")).toBe(409);

  const part = await send("ana/clip.mp4", { headers: { Range: "bytes=2-5" } });
  expect(part.status).toBe(206);
  expect(part.headers.get("Content-Length")).toBe("4");
  expect(await part.text()).toBe("2345");
});

it("removes one file, or all of one owner's and nobody else's", async () => {
  const keys = ["bo/1.mp4", "bo/2.mp4", "bob/1.mp4"];
  const statuses = () => Promise.all(keys.map((key) => statusOf(key)));
  await Promise.all(keys.map((key) => upload(key)));

  await send("bo/1.mp4", { method: "DELETE" });
  expect(await statuses()).toEqual([404, 200, 200]);

  await standInMediaRemover(server.url).removeAllOf("bo");
  await standInMediaRemover(server.url).removeAllOf("bo");
  expect(await statuses()).toEqual([404, 404, 200]);
});

it.each(["..%2Fout/clip.mp4", "ana/..%2F..%2Fout.mp4", "samples/kayak.mp4"])(
  "refuses to write %s",
  async (key) => {
    expect(await upload(key)).toBe(400);
    expect(readdirSync(dataDir).filter((name) => name !== "uploads")).toEqual([]);
  },
);

it("refuses more than 200 MB before reading any of it", async () => {
  const headers = { "Content-Length": 200 * 1024 * 1024 + 1 };
  const oversized = request(`${server.url}/ana/long.mp4`, { method: "PUT", headers });
  oversized.flushHeaders();
  const [response] = await once(oversized, "response");
  response.destroy();
  expect(response.statusCode).toBe(413);
});
