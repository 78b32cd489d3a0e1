import { Router } from "express";

export function socialRouter(): Router {
  return Router();
}
