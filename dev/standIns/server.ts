import cors from "cors";
import express, { type Express } from "express";
import path from "node:path";
import { mediaRouter } from "./media/server";
import { modelRouter } from "./model/server";
import { paymentsRouter } from "./payments/server";
import { photonRouter } from "./photon/server";
import { socialRouter } from "./social/server";

interface StandInOptions {
  /** Where the card processor posts its events. */
  eventUrl: string;
  dataDir: string;
}

/** Every outside provider's stand-in, each under its own path. */
export function standInServer({ eventUrl, dataDir }: StandInOptions): Express {
  return express()
    .use(cors())
    .use("/photon", photonRouter())
    .use("/media", mediaRouter(path.join(dataDir, "media")))
    .use("/payments", paymentsRouter({ eventUrl, dataDir }))
    .use("/model", modelRouter())
    .use("/social", socialRouter());
}
