import { type Box, type Brush, fade, type Placement, type Point, WIDTH } from "./brush";
import { mix, repeat, scatter } from "./variety";

export const LAMPLIGHT = "#FFC25C";
export const WHITE_HOT = "#FFF4D2";

export function starfield(b: Brush, count: number, bottom: number) {
  scatter(7, count, (between) => {
    const twinkle = 0.6 + 0.35 * b.wave(2, between(0, 1));
    b.circle(between(0, WIDTH), between(0, bottom), between(0.8, 2.3), fade("#FFFFFF", twinkle));
  });
}

export function sun(b: Brush, x: number, y: number, radius: number) {
  b.glow(x, y, radius * 4.5, "#FFE2A0", 0.75);
  b.circle(x, y, radius, WHITE_HOT);
}

export function moon(b: Brush, x: number, y: number, radius: number) {
  sun(b, x, y, radius);
  b.group({ x, y, scale: radius / 50 }, () => {
    b.circle(-16, -14, 11, "#F5E2B8");
    b.circle(18, 10, 8, "#F5E2B8");
    b.circle(-8, 26, 5, "#F5E2B8");
  });
}

/** Draws a sagging cord, and calls `draw` at evenly spaced points along it. */
export function garland(
  b: Brush,
  [from, to]: [Point, Point],
  count: number,
  draw: (at: Point, index: number) => void,
) {
  const sag = Math.abs(to[0] - from[0]) * 0.09;
  b.stroke(
    `M${from} Q${(from[0] + to[0]) / 2} ${(from[1] + to[1]) / 2 + 2 * sag} ${to}`,
    "#2A1838",
    2.5,
  );
  repeat(count, (i) => {
    const along = (i + 0.5) / count;
    const y = from[1] + (to[1] - from[1]) * along + 4 * sag * along * (1 - along);
    draw([from[0] + (to[0] - from[0]) * along, y], i);
  });
}

/** A string of bulbs across the picture, between two heights. */
export function festoon(b: Brush, left: number, right: number) {
  garland(
    b,
    [
      [0, left],
      [WIDTH, right],
    ],
    13,
    ([x, y], i) => {
      b.glow(x, y + 9, 46, LAMPLIGHT, 0.6 + 0.2 * b.wave(2, i * 0.37));
      b.ellipse(x, y + 9, 6, 8, WHITE_HOT);
    },
  );
}

/** Hangs from the placement's origin. */
export function paperLantern(b: Brush, place: Placement, colour: string, cord = 14) {
  b.group({ rotate: 0.08 * b.wave(2, (place.x ?? 0) / 310), ...place }, () => {
    const y = cord + 34;
    b.stroke(`M0 0 V${cord}`, "#2A1838", 2.5);
    b.glow(0, y, 150, colour, 0.7);
    b.ellipse(0, y, 30, 34, colour);
    b.ellipse(0, y, 20, 33, mix(colour, WHITE_HOT, 0.4));
    b.ellipse(0, y, 9, 32, mix(colour, WHITE_HOT, 0.8));
    b.rect(-12, y - 37, 24, 7, "#3A1B30", 2);
    b.rect(-12, y + 30, 24, 7, "#3A1B30", 2);
  });
}

export function flame(b: Brush, place: Placement) {
  const offset = (place.x ?? 0) / 47;
  const tip = `${4 * b.wave(7, offset)} ${-30 - 4 * b.wave(11, offset)}`;
  const tongue = `M0 0 C-14 -2 -9 -16 ${tip} C9 -16 14 -2 0 0Z`;
  b.group(place, () => {
    b.glow(0, -12, 80, LAMPLIGHT, 0.6);
    b.fill(tongue, "#FFA133");
    b.group({ scale: 0.62 }, () => b.fill(tongue, WHITE_HOT));
  });
}

export function candle(b: Brush, x: number, y: number, height: number) {
  b.rect(x - 8, y - height, 16, height, "#FCE9C8", 3);
  flame(b, { x, y: y - height - 1, scale: 0.85 });
}

export function neonTube(b: Brush, svgPath: string, colour: string) {
  for (const width of [34, 24, 15]) b.stroke(svgPath, fade(colour, 0.11), width);
  b.stroke(svgPath, colour, 7);
  b.stroke(svgPath, mix(colour, "#FFFFFF", 0.8), 2.8);
}

/** Dust or fireflies, drifting in the light. */
export function motes(b: Brush, [left, top, width, height]: Box, count: number, colour: string) {
  scatter(23, count, (between) => {
    const offset = between(0, 1);
    const x = left + between(0, width) + 16 * b.wave(1, offset);
    const y = top + between(0, height) + 12 * b.wave(1, offset * 3);
    const brightness = 0.55 + 0.45 * b.wave(2, offset);
    b.glow(x, y, 16, colour, brightness * 0.6);
    b.circle(x, y, between(1.4, 2.8), fade(colour, brightness));
  });
}
