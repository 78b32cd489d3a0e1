import axios from "axios";
import { type ErrorRequestHandler, json, type Request, type RequestHandler, Router } from "express";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { SECOND } from "../../../domain/time";
import type { PaymentEvent } from "../../../functions/src/providers/paymentProcessor";
import { type Intent, simulatedProcessor } from "./processor";
import { signEvent } from "./signature";

const REDELIVER_AFTER = 2 * SECOND;

interface Saved {
  intents: [string, Intent][];
  undelivered: PaymentEvent[];
}

/** The simulated processor over HTTP. Like a real one, it posts each event until it is accepted. */
export function paymentsRouter({
  eventUrl,
  dataDir,
}: {
  eventUrl: string;
  dataDir: string;
}): Router {
  mkdirSync(dataDir, { recursive: true });
  const file = path.join(dataDir, "payments.json");
  const saved: Partial<Saved> = existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : {};
  const processor = simulatedProcessor(new Map(saved.intents));
  const undelivered = new Set(saved.undelivered);

  function save() {
    writeFileSync(
      file,
      JSON.stringify({
        intents: [...processor.intents],
        undelivered: [...undelivered],
      } satisfies Saved),
    );
  }

  async function deliver(event: PaymentEvent) {
    undelivered.add(event);
    save();
    const { body, headers } = signEvent(event);
    try {
      await axios.post(eventUrl, body, { headers });
      undelivered.delete(event);
      save();
    } catch {
      setTimeout(() => deliver(event), REDELIVER_AFTER).unref();
    }
  }
  undelivered.forEach(deliver);

  const answer =
    (act: (request: Request<{ id: string }>) => unknown): RequestHandler<{ id: string }> =>
    async (request, response) => {
      const result = await act(request);
      save();
      response.json(result ?? {});
    };

  const explain: ErrorRequestHandler = ({ status = 500, message }, _request, response, _next) => {
    response.status(status).json({ message });
  };

  return Router()
    .use(json())
    .post(
      "/",
      answer(async ({ body }) => ({ id: await processor.openIntent(body) })),
    )
    .get(
      "/:id",
      answer(({ params }) => processor.intentOf(params.id)),
    )
    .post(
      "/:id/cancel",
      answer(({ params }) => processor.cancelIntent(params.id)),
    )
    .post(
      "/:id/refund",
      answer(({ params, body }) => processor.refund(params.id, body.idempotencyKey)),
    )
    .post(
      "/:id/confirm",
      answer(async ({ params, body }) => {
        const event = processor.confirm(params.id, String(body?.card));
        await deliver(event);
        return { status: event.outcome };
      }),
    )
    .use(explain);
}
