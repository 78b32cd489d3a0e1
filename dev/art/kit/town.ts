import { type Box, type Brush, fade, HEIGHT, WIDTH } from "./brush";
import { CAST, silhouette } from "./cast";
import { LAMPLIGHT } from "./lights";
import { AT_EASE, person } from "./person";
import { cycle, repeat, scatter } from "./variety";

/** A row of towers that stand on `base`, some of their windows lit. */
export function skyline(b: Brush, base: number, tallest: number, colour: string) {
  scatter(base, 13, (between, i) => {
    const height = between(0.4, 1) * tallest;
    const [x, top] = [i * 58 - 14, base - height];
    b.rect(x, top, 59, height, colour);
    if (i % 3 === 0) b.fill(`M${x + 8} ${top + 1} l18 -24 l3 -34 l3 34 l18 24Z`, colour);
    if (i % 3 === 1) b.rect(x + 12, top - 12, 26, 13, colour);
    repeat(Math.floor(height / 22 - 1) * 3, (pane) => {
      const light = fade(LAMPLIGHT, between(-1.3, 0.95));
      b.rect(x + 10 + (pane % 3) * 15, top + 14 + Math.floor(pane / 3) * 22, 7, 10, light);
    });
  });
}

/** Bricks of uneven strength, to lay over a wall's colour. */
export function bricks(b: Brush, [left, top, width, height]: Box, colour: string) {
  const perRow = Math.ceil(width / 64) + 1;
  scatter(11, perRow * Math.floor(height / 28), (between, i) => {
    const row = Math.floor(i / perRow);
    const x = left + (i % perRow) * 64 - (row % 2) * 32;
    b.rect(x, top + row * 28, 59, 23, fade(colour, between(0.03, 0.3)), 3);
  });
}

/** Boards or paving that run from height `y` towards the viewer. */
export function floor(b: Brush, y: number, colours: string[]) {
  b.band(y, HEIGHT, colours);
  repeat(13, (i) => {
    b.stroke(`M${i * 60} ${y} L${WIDTH / 2 + (i - 6) * 190} ${HEIGHT}`, fade("#0F0A28", 0.16), 2.5);
  });
}

export function shadow(b: Brush, x: number, y: number, radius: number) {
  b.ellipse(x, y, radius, radius * 0.13, fade("#0F0A28", 0.25));
}

/** The backs of a seated row of people, swaying a little. */
export function audience(b: Brush, y: number, scale: number, colour: string) {
  scatter(y, Math.ceil(WIDTH / (125 * scale)) + 1, (between, i) => {
    const look = silhouette(cycle(Object.values(CAST), i + y), colour);
    b.group({ x: (i * 125 + between(-5, 35)) * scale, y: y + between(0, 20), scale }, () => {
      person(b, look, { view: "back", hands: AT_EASE, nod: 0.1 * b.wave(2, i * 0.3) });
      b.rect(-52, -70, 104, HEIGHT - y, colour, 24);
    });
  });
}
