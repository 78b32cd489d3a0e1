import axios from "axios";
import express from "express";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { DECLINED_CARD, PAYING_CARD } from "../../dev/standIns/payments/cards";
import { standInProcessor } from "../../dev/standIns/payments/client";
import { paymentsRouter } from "../../dev/standIns/payments/server";
import { listenDuringTests } from "../support/listen";
import { describePaymentProcessor } from "./paymentProcessorContract";

const dataDir = mkdtempSync(path.join(tmpdir(), "oddjaunt-payments-"));
const app = express();
const address = listenDuringTests(app);
const urlOf = (route) => address.url + route;
let lastPosted;

beforeAll(() => {
  app.use("/payments", paymentsRouter({ eventUrl: urlOf("/events"), dataDir }));
  app.post("/events", express.raw({ type: "json" }), ({ body, headers }, response) => {
    lastPosted = { body, headers };
    response.end();
  });
});

afterAll(() => {
  rmSync(dataDir, { recursive: true });
});

const tryCard = (card) => (id) =>
  axios.post(urlOf(`/payments/${id}/confirm`), { card }).then(() => lastPosted);

describePaymentProcessor("The stand-in", () => ({
  processor: standInProcessor(urlOf("/payments")),
  pay: tryCard(PAYING_CARD),
  decline: tryCard(DECLINED_CARD),
  async kept(id) {
    const { status, amountMinor } = (await axios.get(urlOf(`/payments/${id}`))).data;
    return status === "paid" ? amountMinor : 0;
  },
}));
