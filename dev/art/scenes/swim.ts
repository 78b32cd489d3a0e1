import {
  type Brush,
  fade,
  HEIGHT,
  type Placement,
  type Point,
  polar,
  type Scene,
  TURN,
  WIDTH,
} from "../kit/brush";
import { CAST, type Look } from "../kit/cast";
import { sun, WHITE_HOT } from "../kit/lights";
import { birds, cloud, fern, shimmer } from "../kit/nature";
import { person } from "../kit/person";
import { cycle, repeat, scatter } from "../kit/variety";

const SURFACE = 640;
const STROKES = 3;

function sea(b: Brush, y: number, colours: string[]) {
  const swell = Array.from({ length: 73 }, (_, i): Point => [
    i * 10,
    y + 9 * b.wave(STROKES, i / 26 + y / 70),
  ]);
  b.polygon([...swell, [WIDTH, HEIGHT], [0, HEIGHT]], b.gradient(y, HEIGHT, colours));
  b.line(swell, fade("#FFFFFF", 0.7), 4);
}

function lighthouse(b: Brush) {
  const tower = "M548 500 L560 340 H600 L612 500Z";
  b.fill(tower, "#FFF6EC");
  b.clip(tower, () => repeat(3, (i) => b.rect(540, 362 + i * 52, 80, 25, "#E8433F")));
  b.rect(565, 310, 30, 30, "#FFC845");
  b.fill("M556 312 L580 286 L604 312Z M550 336 h60 v8 h-60Z", "#27306E");
  b.fill("M430 570 L476 516 L520 492 H640 L720 462 V570Z", "#6A5A8E");
  b.fill("M520 492 L548 570 H430 L476 516Z", "#9A7EA0");
}

function swimmer(b: Brush, place: Placement, look: Look) {
  const offset = (place.x ?? 0) / 800;
  const hand = (half: number) => polar([0, -88], 94, TURN * b.phase(STROKES, offset + half + 0.1));
  const kick = 18 * b.wave(STROKES * 3);
  b.group(place, () => {
    b.group({ y: 4 * b.wave(STROKES), rotate: 1.36 }, () => {
      person(
        b,
        { ...look, bareArms: true, trousers: look.skin },
        {
          view: "side",
          nod: -0.95,
          hands: [hand(0), hand(0.5)],
          feet: [
            [kick, 143],
            [-kick, 143],
          ],
        },
      );
    });
    scatter(5, 16, (between, i) => {
      const age = b.phase(6, between(0, 1));
      const x = (i % 3 ? -140 : 170) + between(-50, 30) * age;
      b.circle(
        x,
        -between(24, 66) * Math.sin(Math.PI * age),
        between(3, 7) * (1 - age) + 0.5,
        "#FFFFFF",
      );
    });
  });
}

function shoal(b: Brush) {
  scatter(17, 8, (between, i) => {
    const tail = 3 * b.wave(9, i / 3);
    b.group(
      { x: 130 + i * 62 + 24 * b.wave(1, i / 9), y: between(770, 880), scale: between(0.7, 1.1) },
      () => {
        b.fill(
          `M26 0 Q4 -22 -18 -2 L${tail - 32} -12 V12 L-18 2 Q4 22 26 0Z`,
          cycle(["#FFC845", "#FF9A5C"], i),
        );
        b.circle(15, -2, 2.2, "#22122B");
      },
    );
  });
}

export const swim: Scene = (b) => {
  b.band(0, 570, ["#2E6AC8", "#7CC8EC", "#FFE2B8"]);
  sun(b, 190, 410, 58);
  cloud(b, { x: 380, y: 300, alpha: 0.9 }, "#FFFFFF");
  cloud(b, { x: 90, y: 490, scale: 0.7, alpha: 0.8 }, "#FFFFFF");
  birds(b, [290, 350, 200, 80], "#27407E");
  lighthouse(b);
  b.band(550, 700, ["#3AA8D0", "#5ED8D8"]);
  shimmer(b, [120, 554, 150, 80], 12, WHITE_HOT);
  b.group({ x: 620, y: 608 + 4 * b.wave(STROKES), rotate: 0.12 * b.wave(STROKES, 0.25) }, () => {
    b.stroke("M0 0 V-84", "#27306E", 4);
    b.fill("M0 -86 l36 13 l-36 13Z M-26 0 C-26 -48 26 -48 26 0 Q0 8 -26 0Z", "#F2603F");
  });
  sea(b, SURFACE - 22, ["#2EC0D0", "#1668A8", "#101848"]);
  swimmer(
    b,
    { x: 330, y: SURFACE + 14, scale: 1.35 },
    { ...CAST.bea, hair: "#FFC845", hairdo: "short", top: "#E8334F" },
  );
  sea(b, SURFACE + 14, ["#18B0C866", "#12508ECC", "#0F0A28"]);
  repeat(4, (i) =>
    b.beam(
      { x: 90 + i * 170, y: 670, rotate: -0.2, alpha: 0.16 + 0.08 * b.wave(2, i / 3) },
      420,
      70,
      "#DFFFF8",
    ),
  );
  shoal(b);
  for (const x of [30, 690]) fern(b, { x, y: 1130, scale: 1.5 }, "#0E4A66");
};
