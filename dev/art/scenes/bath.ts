import {
  arch,
  type Brush,
  fade,
  HEIGHT,
  type Placement,
  polar,
  type Scene,
  TURN,
  WIDTH,
} from "../kit/brush";
import { CAST, type Look } from "../kit/cast";
import { candle, paperLantern } from "../kit/lights";
import { ripples, shimmer, steam } from "../kit/nature";
import { mirrored, person, type Pose } from "../kit/person";
import { bricks } from "../kit/town";
import { cycle, repeat, scatter } from "../kit/variety";

const WATERLINE = 650;

function alcove(b: Brush, x: number) {
  const opening = arch(x, 400, 88, WATERLINE);
  b.stroke(opening, "#F2D2A8", 30);
  repeat(7, (i) => {
    const angle = (-i * TURN) / 12;
    const edge = (radius: number, side: number) => polar([x, 400], radius, angle + side * 0.12);
    b.polygon([edge(86, -1), edge(104, -1), edge(104, 1), edge(86, 1)], "#C2503C");
  });
  b.fill(opening, b.gradient(310, WATERLINE, ["#0C2C48", "#14646E"]));
  paperLantern(b, { x, y: 312, scale: 0.75 }, "#FF9A3C", x === 360 ? 40 : 90);
}

function fountain(b: Brush) {
  b.circle(360, 500, 22, "#E0A63C");
  b.rect(349, 500, 22, 170, fade("#BFF7F0", 0.75), 10);
  repeat(6, (i) =>
    b.rect(352 + (i % 3) * 6, 504 + 140 * b.phase(6, i * 0.37), 3, 24, "#FFFFFF", 2),
  );
  ripples(b, 360, 672, 100, "#FFFFFF");
}

function bather(b: Brush, place: Placement, look: Look, hands: Pose["hands"]) {
  const breath = b.wave(1, (place.x ?? 0) / 400);
  b.group(place, () => {
    b.ellipse(0, 16, 52, 24, fade(look.skin, 0.3));
    ripples(b, 0, 0, 130, "#FFFFFF");
    b.clip("M-150 -200 H150 V-8 Q0 16 -150 -8Z", () => {
      b.group({ y: 42 + 4 * breath }, () => {
        person(
          b,
          { ...look, bareArms: true },
          { view: "front", eyesShut: true, nod: 0.12 * breath, hands },
        );
      });
    });
  });
}

export const bath: Scene = (b) => {
  b.band(0, WATERLINE, ["#24102E", "#8A3E40", "#D98258"]);
  bricks(b, [0, 0, WIDTH, 600], "#F2A878");
  for (const x of [130, 360, 590]) alcove(b, x);
  b.rect(0, 596, WIDTH, 56, "#F7E6C8");
  repeat(18, (i) =>
    b.fill(`M${i * 40} 626 l20 -20 l20 20 l-20 20Z`, cycle(["#14808A", "#27509A"], i)),
  );
  for (const x of [84, 112, 142, 270, 450, 574, 604, 632]) candle(b, x, 597, 20 + (x % 7) * 5);
  b.band(WATERLINE, HEIGHT, ["#4FD8C8", "#1590A0", "#0E4468", "#0F0A28"]);
  for (const x of [60, 550]) shimmer(b, [x, 656, 110, 260], 18, "#FFE2A0");
  shimmer(b, [-100, 670, 920, 460], 34, "#B0FFF0");
  fountain(b);
  bather(
    b,
    { x: 490, y: 760, scale: 1.3 },
    { ...CAST.cal, top: CAST.cal.skin },
    mirrored([30, -140]),
  );
  bather(
    b,
    { x: 235, y: 806, scale: 1.5 },
    { ...CAST.ada, hairdo: "towel" },
    mirrored([98 + 8 * b.wave(1), -46]),
  );
  scatter(9, 9, (between, i) => {
    const x = 50 + i * 80 + 10 * b.wave(1, i / 4);
    b.group({ x, y: between(830, 930), rotate: between(-0.4, 0.4) }, () =>
      b.fill("M-15 0 Q0 -14 15 0 Q0 10 -15 0Z", "#FF9AB0"),
    );
  });
  for (const x of [110, 370, 620]) steam(b, { x, y: 760, scale: 1.6, alpha: 0.75 });
};
