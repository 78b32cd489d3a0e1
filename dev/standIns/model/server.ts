import { json, type Response, Router } from "express";
import { setTimeout as pause } from "node:timers/promises";
import { z } from "zod";
import type { Briefing } from "../../../functions/src/mood/briefing";
import { answerTo } from "./answer";

const completionRequest = z.object({
  stream: z.literal(true),
  messages: z.tuple([z.unknown(), z.object({ role: z.literal("user"), content: z.string() })]),
});

/** Like a model's tokens, these pieces cut words in half. */
const TOKEN = /.{1,4}/gsu;
const TOKEN_PAUSE = 15;

/** `[model:stall]` in a prompt, title or tag spoils that request alone. See docs/bored-ai.md. */
const FAULT = /\[model:(\w+)\]/;

function send(response: Response, delta: object, finishReason: string | null = null) {
  const choices = [{ index: 0, delta, finish_reason: finishReason }];
  response.write(`data: ${JSON.stringify({ object: "chat.completion.chunk", choices })}\n\n`);
}

async function type(response: Response, text: string) {
  for (const content of text.match(TOKEN) ?? []) {
    send(response, { content });
    await pause(TOKEN_PAUSE);
  }
}

/** A streaming chat-completions server that understands only Bored AI's own requests. */
export function modelRouter(): Router {
  return Router().post("/v1/chat/completions", json(), async (request, response) => {
    const parsed = completionRequest.safeParse(request.body);
    if (!parsed.success) {
      return response.status(400).json({ error: { message: z.prettifyError(parsed.error) } });
    }
    const { content } = parsed.data.messages[1];
    const fault = FAULT.exec(content)?.[1];
    if (fault === "error") return response.status(503).json({ error: { message: "Loading" } });
    if (fault === "timeout") return;

    const { sentences, ids } = answerTo(JSON.parse(content) as Briefing);
    const picks = JSON.stringify({ ids: fault === "invent" ? ["made-up", ids[0], ...ids] : ids });

    response.type("text/event-stream");
    send(response, { role: "assistant", refusal: fault === "refuse" ? "I can't help." : null });
    await type(
      response,
      fault === "insult" ? "Well now, let me see. You are an idiot." : sentences,
    );
    if (fault === "stall") return;
    send(response, { content: `\n${fault === "broken" ? picks.slice(0, -4) : picks}` });
    send(response, {}, "stop");
    return response.end("data: [DONE]\n\n");
  });
}
