import {
  type Box,
  type Brush,
  fade,
  HEIGHT,
  oval,
  type Placement,
  type Point,
  WIDTH,
} from "./brush";
import { repeat, scatter } from "./variety";

export function cloud(b: Brush, place: Placement, colour: string) {
  b.group(place, () => {
    const drift = 9 * b.wave(1, (place.y ?? 0) / 170);
    b.fill(
      `M${drift - 110} 0 a22 22 0 0 1 30 -24 a36 36 0 0 1 58 -22 a44 44 0 0 1 80 14 a30 30 0 0 1 52 32Z`,
      colour,
    );
  });
}

/** Rolling hills around height `y`, filled to the bottom of the picture. */
export function hills(b: Brush, y: number, rise: number, colours: string[]) {
  const ridge = Array.from({ length: 91 }, (_, i): Point => {
    const x = (i * WIDTH) / 90;
    return [x, y + rise * (Math.sin(x / 130 + y) + 0.4 * Math.sin(x / 53 + y * 2))];
  });
  b.polygon([...ridge, [WIDTH, HEIGHT], [0, HEIGHT]], b.gradient(y - rise, y + 260, colours));
}

export function birds(b: Brush, [left, top, width, height]: Box, colour: string) {
  scatter(5, 5, (between, i) => {
    const x = left + (i * width) / 4 + 14 * b.wave(1, i / 7);
    const y = top + height * ((i * 0.62) % 1) + 7 * b.wave(2, i / 3);
    const tip = -4 + 9 * b.wave(7, i * 0.3);
    b.group({ x, y, scale: between(0.6, 1.1) }, () => {
      b.fill(`M-24 ${tip} Q-10 -13 0 -2 Q10 -13 24 ${tip} Q10 -6 0 5 Q-10 -6 -24 ${tip}Z`, colour);
    });
  });
}

/** Light broken up by water, widening towards the viewer. */
export function shimmer(b: Brush, [left, top, width, height]: Box, count: number, colour: string) {
  scatter(left + top, count, (between, i) => {
    const depth = i / count;
    const offset = between(0, 1);
    const length = between(24, 70) * (0.6 + depth) * (1 + 0.3 * b.wave(2, offset));
    const x =
      left + width * (0.5 + between(-0.5, 0.5) * (0.6 + 0.4 * depth)) + 9 * b.wave(1, offset);
    b.rect(
      x - length / 2,
      top + depth * height,
      length,
      3 + 2 * depth,
      fade(colour, 0.7 - 0.6 * depth),
      3,
    );
  });
}

export function ripples(b: Brush, x: number, y: number, radius: number, colour: string) {
  repeat(3, (i) => {
    const age = b.phase(2, i / 3 + x / 400);
    const reach = radius * (0.4 + 0.6 * age);
    b.stroke(oval(x, y, reach, reach * 0.17), fade(colour, 0.5 * Math.sin(Math.PI * age)), 2.5);
  });
}

export function steam(b: Brush, place: Placement) {
  b.group(place, () => {
    scatter(Math.round(place.x ?? 1), 6, (between, i) => {
      const age = b.phase(1, i / 6);
      const x = between(-26, 26) + 22 * age * b.wave(1, between(0, 1));
      b.glow(x, -230 * age, 40 + 70 * age, "#FFFFFF", 0.42 * Math.sin(Math.PI * age));
    });
  });
}

/** A leafy stem, 200 long, that grows up from the placement and sways. */
function drawFrond(b: Brush, place: Placement, colour: string) {
  const lean = place.rotate ?? 0;
  b.group({ ...place, rotate: lean + 0.025 * b.wave(1, lean) }, () => {
    b.stroke("M0 0 Q0 -90 24 -180", colour, 4);
    repeat(6, (i) => {
      const along = (i + 2) / 7;
      for (const side of [-1, 1]) {
        const rotate = side * (1.15 - 0.13 * i) + 0.2 * along;
        b.group({ x: 24 * along ** 2, y: -180 * along, rotate, scale: 1.1 - 0.09 * i }, () => {
          b.fill("M0 0 Q-19 -28 0 -60 Q19 -28 0 0Z", colour);
        });
      }
    });
  });
}

export function fern(b: Brush, place: Placement, colour: string) {
  b.group(place, () => {
    for (const rotate of [-0.75, -0.1, 0.55])
      drawFrond(b, { rotate, scale: 1 - 0.25 * Math.abs(rotate) }, colour);
  });
}

export function pottedPlant(b: Brush, place: Placement, leaves: string, pot: string) {
  b.group(place, () => {
    fern(b, { y: -60 }, leaves);
    b.fill("M-46 -80 H46 V-62 H40 L30 0 H-30 L-40 -62 H-46Z", pot);
  });
}
