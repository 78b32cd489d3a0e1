import { Router } from "express";

export function modelRouter(): Router {
  return Router();
}
