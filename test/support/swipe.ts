import { setTimeout as sleep } from "node:timers/promises";

const FRAME = 16;

/**
 * Drags a finger `distance` points up the screen (down, if negative) through a DevTools session.
 * The events carry their own times, so the gesture's speed doesn't depend on the machine's load.
 */
export async function swipe(devTools, { distance = 280, frames = 8 } = {}) {
  const startY = distance > 0 ? 480 : 160;
  const startedAt = Date.now();
  const touch = (type, frame) =>
    devTools.send("Input.dispatchTouchEvent", {
      type,
      timestamp: (startedAt + frame * FRAME) / 1000,
      touchPoints: type === "touchEnd" ? [] : [{ x: 150, y: startY - (distance * frame) / frames }],
    });

  const sent = [touch("touchStart", 0)];
  for (let frame = 1; frame <= frames; frame++) {
    await sleep(FRAME);
    sent.push(touch("touchMove", frame));
  }
  await Promise.all([...sent, touch("touchEnd", frames)]);
}
