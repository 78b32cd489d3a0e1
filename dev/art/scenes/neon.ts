import { type Brush, fade, HEIGHT, type Scene } from "../kit/brush";
import { CAST } from "../kit/cast";
import { garland, neonTube, paperLantern } from "../kit/lights";
import { ripples, shimmer } from "../kit/nature";
import { person } from "../kit/person";
import { skyline } from "../kit/town";
import { cycle, mix, repeat, scatter } from "../kit/variety";

const PINK = "#FF3DA6";
const CYAN = "#38E8FF";
const AMBER = "#FFB23E";

const SIGNS = [
  {
    x: 140,
    y: 350,
    scale: 1.25,
    colour: PINK,
    tube: "M-38 0 H38 C34 44 -34 44 -38 0Z M-16 -14 q-9 -10 0 -18 t0 -16 M4 -14 q-9 -10 0 -18 t0 -16 M18 -8 L42 -40",
  },
  {
    x: 585,
    y: 370,
    scale: 1.2,
    colour: CYAN,
    tube: "M-34 -34 H34 L0 8Z M0 8 V42 M-18 42 H18 M4 -16 L24 -52",
  },
  {
    x: 120,
    y: 560,
    scale: 0.9,
    colour: "#6BFF9A",
    tube: "M-40 0 Q-6 -40 26 0 L42 -18 V18 L26 0 Q-6 40 -40 0Z M-20 -3 h1",
  },
  { x: 590, y: 570, scale: 0.85, colour: AMBER, tube: "M10 -46 L-26 8 H-2 L-10 46 L26 -10 H2Z" },
  {
    x: 455,
    y: 400,
    scale: 0.62,
    colour: PINK,
    tube: "M0 38 C-70 -10 -24 -58 0 -20 C24 -58 70 -10 0 38Z",
  },
  {
    x: 272,
    y: 420,
    scale: 0.55,
    colour: AMBER,
    tube: "M14 -40 A42 42 0 1 0 38 22 A36 36 0 0 1 14 -40Z",
  },
];

function housefronts(b: Brush) {
  repeat(4, (i) => {
    const [inner, top, base] = [50 + i * 62, 380 - i * 150, 700 + i * 34];
    const wall = mix("#6A2C8E", "#150C36", (i + 1) / 4);
    b.fill(
      `M${inner} ${top} L360 ${top - 320} V${base + (360 - inner) * 0.55} L${inner} ${base}Z`,
      wall,
    );
    scatter(i + 1, 4 + i, (between, storey) => {
      const y = base - 100 - storey * (62 + i * 16);
      b.fill(
        `M${inner + 14} ${y} l32 ${(y - 640) / 16} v${38 + i * 6} l-32 ${(600 - y) / 16}Z`,
        fade(cycle([AMBER, CYAN, PINK], storey + i), between(0.08, 0.5)),
      );
    });
  });
}

function couple(b: Brush) {
  [CAST.emi, { ...CAST.cal, top: "#FFC845" }].forEach((look, i) => {
    const step = b.wave(4, i * 0.4);
    b.group({ x: i * 84 - 42, y: 2 * b.wave(8, i * 0.8), flip: i === 1 }, () => {
      person(b, look, {
        view: "back",
        lean: 0.05,
        nod: 0.12,
        hands: [
          [-40, 4 + 4 * step],
          [42, -2],
        ],
        feet: [
          [-14, 146 + 6 * step],
          [14, 146 - 6 * step],
        ],
      });
    });
  });
  b.group({ y: -90, rotate: 0.05 * b.wave(2) }, () => {
    b.stroke("M0 20 V-166", "#E8E0FF", 4);
    b.fill(
      "M-122 -76 C-104 -180 104 -180 122 -76 q-30 -16 -61 0 q-30 -16 -61 0 q-30 -16 -61 0 q-30 -16 -61 0Z",
      b.gradient(-156, -76, ["#9AF4FF", "#3A9AE8"]),
    );
    b.stroke("M-61 -77 Q-50 -136 0 -154 Q50 -136 61 -77 M0 -154 V-77", fade("#FFFFFF", 0.6), 2);
  });
}

export const neon: Scene = (b) => {
  b.band(0, 700, ["#0F0A28", "#3A1A78", "#F060A8"]);
  skyline(b, 700, 330, "#7A3AA0");
  b.band(700, HEIGHT, ["#C04A9E", "#2C1660", "#0F0A28"]);
  for (const flip of [false, true]) b.group({ x: 360, flip }, () => housefronts(b));
  b.glow(360, 660, 300, "#FFA0C8", 0.7);
  garland(
    b,
    [
      [170, 210],
      [550, 220],
    ],
    5,
    ([x, y]) => paperLantern(b, { x, y, scale: 0.6 }, "#FF5A3C"),
  );
  SIGNS.forEach(({ colour, tube, ...place }, i) => {
    shimmer(b, [place.x - 40, 850 + i * 4, 80, 260], 12, colour);
    b.group(place, () => {
      b.glow(0, 0, 170, colour, 0.55);
      b.rect(-60, -68, 120, 136, "#150C36", 14);
      neonTube(b, "M-60 -68 H60 V68 H-60Z", mix(colour, "#6A3DE0", 0.55));
      b.group({ alpha: Math.min(1, 1.7 + 1.4 * b.wave(2, i / 11)) }, () =>
        neonTube(b, tube, colour),
      );
    });
  });
  ripples(b, 360, 846, 170, "#FFC8E8");
  b.group({ x: 360, y: 706, scale: 0.88 }, () => couple(b));
  scatter(12, 36, (between) => {
    const fallen = b.phase(6, between(0, 1));
    b.stroke(
      `M${between(0, 820) - 100 * fallen} ${fallen * 1000 - 40} l-3 30`,
      fade("#DCD0FF", 0.4 * Math.sin(Math.PI * fallen)),
      2,
    );
  });
};
