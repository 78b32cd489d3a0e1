import { type Brush, fade, oval, type Point, polar, type Scene, WIDTH } from "../kit/brush";
import { CAST } from "../kit/cast";
import { candle, LAMPLIGHT, starfield, sun } from "../kit/lights";
import { person, STANDING } from "../kit/person";
import { floor, shadow, skyline } from "../kit/town";
import { cycle, repeat, scatter } from "../kit/variety";

const ROOF = "#141438";
const PLOUGH: Point[] = [
  [90, 330],
  [150, 300],
  [200, 318],
  [254, 340],
  [270, 396],
  [350, 392],
  [362, 326],
  [254, 340],
];

function heavens(b: Brush) {
  b.band(0, 800, ["#080A2A", "#131C58", "#23408A", "#3E7FA8", "#F0B08C"]);
  scatter(3, 14, (between, i) =>
    b.glow(
      i * 56,
      560 - i * 38,
      between(130, 210),
      cycle(["#9A7BFF", "#F08ACB", "#7FD4FF"], i),
      0.24,
    ),
  );
  scatter(4, 320, (between) => {
    const x = between(0, WIDTH);
    b.circle(x, 560 - x * 0.68 + between(-60, 60) + between(-50, 50), between(0.6, 1.4), "#D8DBFF");
  });
  starfield(b, 110, 600);
  b.line(PLOUGH, fade("#CFE4FF", 0.45 + 0.25 * b.wave(1, 0.25)), 2);
  PLOUGH.forEach((star, i) => sun(b, ...star, 5 + 1.8 * b.wave(2, -i / 7)));
  b.group({ x: 560, y: 350, rotate: -0.35 + 0.12 * b.wave(1) }, () => {
    b.glow(0, 0, 150, "#FFD9A0", 0.5);
    b.stroke(oval(0, 0, 70, 17), "#E0B486", 8);
    b.circle(0, 0, 37, b.gradient(-37, 37, ["#FFF0C8", "#F5B971", "#FFDCA0", "#D9825B"]));
    b.stroke("M-70 0 a70 17 0 0 0 140 0", "#FFF0C8", 8);
  });
  repeat(3, (i) => {
    const flight = Math.min(1, b.phase(1, 0.12 + i / 3) * 3.5);
    b.beam(
      {
        x: 540 + i * 70 - 420 * flight,
        y: 170 + i * 110 + 150 * flight,
        rotate: -1.91,
        alpha: Math.sin(Math.PI * flight),
      },
      190,
      1,
      "#FFFFFF",
    );
  });
}

function telescope(b: Brush) {
  b.stroke("M372 620 L312 842 M372 620 L436 842 M372 620 L378 826 M338 750 H410", "#C98A54", 8);
  b.group({ x: 372, y: 590, rotate: -0.62 }, () => {
    b.rect(-122, -8, 50, 16, "#E0A63C", 3);
    b.rect(-84, -23, 210, 46, b.gradient(-23, 23, ["#FFFFFF", "#A9B4E0"]), 8);
    b.rect(100, -30, 56, 60, b.gradient(-30, 30, ["#FFD970", "#D18A2E"]), 6);
    b.rect(-14, -26, 22, 52, "#33307A", 3);
    b.ellipse(156, 0, 7, 27, "#BFE9FF");
  });
  b.circle(372, 620, 15, "#33307A");
}

function cat(b: Brush) {
  b.fill("M-22 0 Q-28 -36 -10 -50 L-15 -82 L-2 -72 H8 L20 -82 L18 -52 Q28 -30 22 0Z", ROOF);
  b.stroke(`M-18 -4 Q-50 -4 ${-44 + 10 * b.wave(2)} -44`, ROOF, 7);
  for (const x of [-3, 10]) b.circle(x, -62, 2.4, LAMPLIGHT);
}

export const stars: Scene = (b) => {
  heavens(b);
  skyline(b, 770, 150, "#41508F");
  skyline(b, 791, 110, "#262C68");
  floor(b, 800, ["#3A3474", "#1A1644", "#0F0A28"]);
  b.rect(0, 778, WIDTH, 26, ROOF);
  b.fill("M62 780 V676 H54 V660 H136 V676 H128 V780Z", ROOF);
  b.group({ x: 96, y: 661, scale: 0.85 }, () => cat(b));
  shadow(b, 300, 846, 170);
  shadow(b, 545, 846, 70);
  telescope(b);
  b.group({ x: 160, y: 762 }, () => {
    person(b, CAST.emi, {
      view: "side",
      lean: 0.62 + 0.03 * b.wave(1),
      nod: -0.6,
      hands: [
        [40, 4],
        [146 + 5 * b.wave(3), -100],
      ],
      feet: [
        [-4, 70],
        [54, 70],
      ],
    });
  });
  b.group({ x: 540, y: 702 - 3 * b.wave(4), scale: 0.9 }, () => {
    person(
      b,
      { ...CAST.fin, top: "#F2603F" },
      {
        view: "side",
        lean: -0.08,
        nod: -0.35,
        hands: [[-8, 2], polar([0, -88], 97, -0.7 + 0.2 * b.wave(2))],
        feet: STANDING,
      },
    );
  });
  for (const x of [72, 98, 630]) candle(b, x, 850, 20 + (x % 7) * 4);
};
