import { type Brush, type Placement, type Scene, TURN, WIDTH } from "../kit/brush";
import { CAST } from "../kit/cast";
import { neonTube, WHITE_HOT } from "../kit/lights";
import { mirrored, person, STANDING } from "../kit/person";
import { bricks, floor } from "../kit/town";
import { cycle, mix, repeat, scatter } from "../kit/variety";

const GLOWS = ["#FF3DA6", "#38E8FF", "#FFC845", "#6BFF9A"];
const MONSTER = ["#..#..#", ".#####.", "##.#.##", "#######", ".#.#.#."];

function monster(b: Brush, place: Placement, colour: string) {
  const pixels = MONSTER.flatMap((row, y) =>
    [...row].map((cell, x) => (cell === "#" ? `M${x - 3.5} ${y} h1 v1 h-1Z` : "")),
  );
  b.group(place, () => b.fill(pixels.join(""), colour));
}

function game(b: Brush, offset: number) {
  b.rect(-66, -300, 132, 122, "#0A0A2E", 12);
  b.glow(0, -240, 130, "#38A8FF", 0.5);
  repeat(6, (i) => {
    const row = Math.floor(i / 3);
    monster(
      b,
      { x: (i % 3) * 34 - 34 + 14 * b.wave(2, offset), y: -290 + row * 26, scale: 3.4 },
      cycle(GLOWS, row * 3),
    );
  });
  const ship = 40 * b.wave(3, offset);
  b.fill(`M${ship} -202 l11 17 h-22Z`, "#FFFFFF");
  b.rect(ship - 1.5, -210 - 50 * b.phase(12), 3, 10, "#FFC845");
}

function cabinet(b: Brush, place: Placement, colour: string) {
  b.group(place, () => {
    b.glow(0, 10, 170, colour, 0.4);
    b.fill("M-84 -372 H84 V-170 L94 -134 V0 H-94 V-134 L-84 -170Z", mix(colour, "#1A0E44", 0.68));
    b.glow(0, -342, 140, colour, 0.6);
    b.rect(-76, -364, 152, 46, colour, 6);
    b.fill("M-56 -330 l22 -24 v14 l34 -14 v14 l56 -12 l-36 24 v-12 l-38 12 v-12Z", WHITE_HOT);
    game(b, (place.x ?? 0) / 500);
    b.fill("M-82 -168 H82 L94 -134 H-94Z", colour);
    b.stroke("M-40 -150 v-18", "#150C36", 5);
    b.circle(-40, -172, 8, "#E8334F");
    repeat(3, (i) => b.ellipse(14 + i * 22, -151, 8, 5, WHITE_HOT));
    b.rect(-28, -100, 56, 66, "#150C36", 5);
    for (const x of [-18, 6]) b.rect(x, -88, 12, 18, "#FF7A3C", 2);
    b.stroke("M-92 -130 V-2 M92 -130 V-2", colour, 4);
  });
}

export const arcade: Scene = (b) => {
  b.band(0, 780, ["#0F0A28", "#2A1466", "#4A1C86"]);
  bricks(b, [0, 0, WIDTH, 780], "#5B3DE0");
  floor(b, 780, ["#3A1C7E", "#1A0E44", "#0F0A28"]);
  scatter(2, 40, (between, i) => {
    b.group(
      { x: between(0, WIDTH), y: between(820, 1150), rotate: between(0, TURN), alpha: 0.3 },
      () => b.stroke("M-12 0 l8 -7 l8 7 l8 -7", cycle(GLOWS, i), 3),
    );
  });
  neonTube(b, `M0 210 ${"l45 -30 l45 30 ".repeat(8)}`, "#A47BFF");
  for (const [i, x] of [130, 590].entries()) {
    b.glow(x, 330, 150, cycle(GLOWS, i + 3), 0.5);
    monster(b, { x, y: 296 + 10 * b.wave(3, i / 2), scale: 14 }, cycle(GLOWS, i + 3));
    cabinet(b, { x, y: 790, scale: 0.98 }, cycle(GLOWS, i + 1));
  }
  cabinet(b, { x: 360, y: 810, scale: 1.32 }, "#FF3DA6");
  b.group({ x: 232, y: 682, scale: 1.12 }, () => {
    person(
      b,
      { ...CAST.fin, top: "#FFC845" },
      {
        view: "side",
        lean: 0.12 + 0.06 * b.wave(6),
        hands: [
          [68 + 5 * b.wave(12), -86],
          [104, -70 + 6 * b.wave(18)],
        ],
        feet: [
          [-36, 138],
          [30, 138],
        ],
      },
    );
  });
  b.group({ x: 520, y: 690 - 9 * b.wave(6), scale: 1.02 }, () => {
    person(b, CAST.bea, {
      view: "front",
      eyesShut: true,
      hands: mirrored([58, -166 - 12 * b.wave(6)]),
      feet: STANDING,
    });
  });
};
