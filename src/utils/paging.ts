export type Step = -1 | 0 | 1;

const SLOTS = [0, 1, 2];

/**
 * The previous, current and next page, each in the slot that it keeps for as long as it is one of
 * the three. Keyed by slot, a pager recycles three views and their players.
 */
export function pagesAround(index: number, count: number) {
  return SLOTS.map((slot) => ({
    slot,
    page: slot + SLOTS.length * Math.round((index - slot) / SLOTS.length),
  })).filter(({ page }) => page >= 0 && page < count);
}

/** In points a millisecond. */
const FLICK_SPEED = 0.25;
const FAR_ENOUGH = 0.2;

/** Where a released drag goes. Distance and speed count upwards, towards the next page. */
export function stepOfDrag(distance: number, speed: number, pageHeight: number): Step {
  const direction = distance > 0 ? 1 : -1;
  if (Math.abs(speed) >= FLICK_SPEED) return speed * direction > 0 ? direction : 0;
  return Math.abs(distance) >= pageHeight * FAR_ENOUGH ? direction : 0;
}

const WHEEL_PAUSE = 100;
const SHORTEST_FLICK = 400;

/**
 * Turns wheel events into steps. A trackpad's flick is a long run of them that swells and then
 * fades, so a step needs a pause, a turn, or a fresh push into the fading run.
 */
export function createWheelReader() {
  let last = { at: -Infinity, delta: 0 };
  let run = { startedAt: -Infinity, peak: 0, lull: Infinity };

  return (delta: number, at: number): Step => {
    if (delta === 0) return 0;
    const size = Math.abs(delta);
    const isFreshPush =
      at - run.startedAt > SHORTEST_FLICK && run.lull < run.peak / 2 && size > 3 * run.lull + 10;
    const isNew = at - last.at > WHEEL_PAUSE || delta * last.delta < 0 || isFreshPush;

    last = { at, delta };
    if (isNew) run = { startedAt: at, peak: size, lull: size };
    else if (size > run.peak) run = { ...run, peak: size, lull: size };
    else run = { ...run, lull: Math.min(run.lull, size) };
    return isNew ? (delta > 0 ? 1 : -1) : 0;
  };
}
