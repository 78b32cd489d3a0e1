import { Router } from "express";

export function paymentsRouter(_options: { eventUrl: string; dataDir: string }): Router {
  return Router();
}
