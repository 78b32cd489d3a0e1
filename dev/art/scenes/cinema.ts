import { type Brush, HEIGHT, polar, type Scene, TURN } from "../kit/brush";
import { CAST } from "../kit/cast";
import { candle, festoon, flame, motes, starfield, sun, WHITE_HOT } from "../kit/lights";
import { cloud } from "../kit/nature";
import { AT_EASE, person } from "../kit/person";
import { audience } from "../kit/town";
import { cycle, mix, repeat, scatter } from "../kit/variety";

const SHEET = "M110 320 Q360 332 610 320 L604 650 Q360 660 116 650Z";
const SEPIA = "#3A3050";

/** The film on the sheet: a rocket circles a moon who keeps an eye on it. */
function film(b: Brush) {
  const orbit = TURN * b.phase(1, 0.56);
  b.band(320, 660, ["#1E2460", "#6A6AB0"]);
  starfield(b, 170, 660);
  sun(b, 360, 476, 84);
  for (const x of [332, 388]) {
    b.ellipse(x, 460, 14, 16, "#FFFFFF");
    b.circle(...polar([x, 460], 6, orbit), 7, SEPIA);
    b.stroke(`M${x - 14} 434 q14 -10 28 0`, SEPIA, 4);
    b.circle(360 + (x - 360) * 1.8, 492, 12, "#F2D2B0");
  }
  b.stroke("M360 470 q10 18 -2 20 M332 510 q28 24 56 0", SEPIA, 4);
  const [across, down] = [Math.cos(orbit), Math.sin(orbit)];
  b.group(
    { x: 360 + 180 * across, y: 480 + 118 * down, rotate: Math.atan2(118 * across, -180 * down) },
    () => {
      flame(b, { x: -30, rotate: -TURN / 4, scale: 1.4 });
      b.fill("M-14 -12 L-42 -28 L-32 0 L-42 28 L-14 12Z", SEPIA);
      b.fill("M-32 -11 Q12 -28 46 0 Q12 28 -32 11Z", "#E8604F");
      b.circle(10, 0, 8, WHITE_HOT);
    },
  );
  repeat(4, (i) => cloud(b, { x: 130 + i * 155, y: 664 + (i % 2) * 12, scale: 0.9 }, "#E8E4E8"));
}

function projector(b: Brush) {
  b.stroke("M0 20 L-56 118 M0 20 L8 131", "#0F0A28", 7);
  b.rect(-42, -26, 84, 52, "#2E7A86", 9);
  b.rect(38, -18, 26, 24, "#E0A63C", 4);
  for (const x of [-32, 30]) {
    b.circle(x, -54, 30, "#CFC8E8");
    repeat(5, (i) => b.circle(...polar([x, -54], 17, TURN * b.phase(2, i / 5)), 7, "#241A50"));
  }
  sun(b, 66, -6, 8);
}

export const cinema: Scene = (b) => {
  b.band(0, 720, ["#0B0C2E", "#1C2864", "#5A4A94"]);
  starfield(b, 70, 320);
  scatter(21, 34, (between, i) =>
    b.circle(
      cycle([10, 710], i) + between(-90, 90),
      between(270, 720),
      between(50, 90),
      mix("#1C4460", "#0E2240", i / 34),
    ),
  );
  b.band(700, HEIGHT, ["#35607A", "#16244A", "#0F0A28"]);
  b.glow(360, 520, 520, "#C8D4FF", 0.55);
  b.stroke("M102 296 V730 M618 296 V730", "#8A5A44", 10);
  b.stroke(SHEET, "#FFF6EC", 12);
  b.clip(SHEET, () => film(b));
  festoon(b, 200, 220);
  b.beam({ x: 178, y: 740, rotate: -2.35, alpha: 0.4 }, 400, 190, WHITE_HOT);
  b.group({ x: 122, y: 764, rotate: -0.2, scale: 0.9 }, () => projector(b));
  b.fill("M270 820 H540 L580 880 H230Z", "#B8384E");
  [CAST.bea, CAST.cal].forEach((look, i) => {
    b.group({ x: 358 + i * 92, y: 846, flip: i === 1, scale: 1.05 }, () => {
      person(b, look, { view: "back", lean: 0.1, nod: 0.14 + 0.1 * b.wave(1), hands: AT_EASE });
    });
  });
  for (const x of [250, 566]) candle(b, x, 850, 24);
  audience(b, 1110, 1.2, "#0F0A28");
  motes(b, [40, 640, 640, 180], 14, "#E8FF9A");
};
