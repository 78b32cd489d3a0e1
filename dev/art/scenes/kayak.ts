import {
  type Brush,
  fade,
  HEIGHT,
  type Placement,
  type Point,
  polar,
  type Scene,
} from "../kit/brush";
import { CAST, type Look } from "../kit/cast";
import { LAMPLIGHT, moon, paperLantern, starfield, WHITE_HOT } from "../kit/lights";
import { cloud, hills, ripples, shimmer } from "../kit/nature";
import { person } from "../kit/person";
import { skyline } from "../kit/town";
import { mix, repeat } from "../kit/variety";

const STEEL = "#5A1F52";

function bridge(b: Brush) {
  const cableY = (x: number) => 530 - 150 * ((((x + 190) % 360) - 180) / 180) ** 2;
  b.line(
    Array.from({ length: 73 }, (_, i): Point => [i * 10, cableY(i * 10)]),
    STEEL,
    4,
  );
  repeat(36, (i) => {
    const x = i * 20 + 10;
    b.stroke(`M${x} ${cableY(x)} V548 l10 16 l10 -16`, STEEL, 1.6);
    b.glow(x, 542, 15, LAMPLIGHT, 0.9);
    b.circle(x, cableY(x), 2.2, fade(WHITE_HOT, 0.65 + 0.35 * b.wave(2, -i / 12)));
  });
  b.stroke("M0 548 H720 M0 565 H720", STEEL, 6);
  for (const x of [170, 530]) {
    b.stroke(`M${x - 12} 372 V640 M${x + 12} 372 V640`, STEEL, 8);
    repeat(7, (i) => b.stroke(`M${x - 12} ${380 + i * 36} h24 l-24 36 m0 -36 l24 36`, STEEL, 3));
    b.rect(x - 26, 630, 52, 14, "#2A1650", 3);
  }
  repeat(5, (i) => b.rect(b.phase(1, i * 0.21) * 760 - 30, 539, 14, 5, WHITE_HOT, 2));
}

function paddler(b: Brush, place: Placement, look: Look, hull: string) {
  const offset = (place.x ?? 0) / 900;
  const angle = -0.98 + 0.28 * b.wave(2, offset + 0.1);
  const grip: Point = [48 + 12 * b.wave(2, offset + 0.25), -58];
  const paddle = () =>
    b.group({ x: grip[0], y: grip[1], rotate: angle }, () => {
      b.stroke("M-120 0 H120", "#2A1838", 6);
      for (const end of [-130, 130]) b.ellipse(end, 0, 32, 12, "#FCE9C8");
    });
  b.group(place, () => {
    b.ellipse(10, 36, 195, 20, fade("#0F0A28", 0.4));
    ripples(b, 0, 32, 290, "#D9A8F0");
    shimmer(b, [135, 44, 70, 130], 14, LAMPLIGHT);
    b.group({ y: 4 * b.wave(2, offset), rotate: 0.018 * b.wave(2, offset + 0.3) }, () => {
      b.stroke("M200 -16 V-98 Q198 -120 170 -114", "#2A1838", 4);
      person(b, look, {
        view: "side",
        lean: 0.08 + 0.08 * b.wave(2, offset + 0.25),
        hands: [polar(grip, -32, angle), polar(grip, 36, angle)],
        holding: () => {
          b.fill(
            "M-195 -22 Q0 4 215 -26 Q170 34 0 32 Q-150 34 -195 -22Z",
            b.gradient(-10, 40, [hull, mix(hull, STEEL, 0.55)]),
          );
          b.stroke("M-195 -22 Q0 4 215 -26", mix(hull, WHITE_HOT, 0.55), 5);
          b.clip("M-200 -300 H300 V46 H-200Z", paddle);
        },
      });
      paperLantern(b, { x: 168, y: -114, scale: 0.8 }, "#FFB23E");
    });
  });
}

export const kayak: Scene = (b) => {
  b.band(0, 640, ["#120B33", "#2B1868", "#5E2F96", "#C25A8E", "#FFA374"]);
  starfield(b, 90, 400);
  moon(b, 400, 320, 54);
  cloud(b, { x: 130, y: 330, scale: 0.9, alpha: 0.3 }, "#D889B8");
  cloud(b, { x: 620, y: 420, scale: 0.8, alpha: 0.35 }, "#F5A0A8");
  hills(b, 598, 16, ["#7A3C86", "#4A2578"]);
  skyline(b, 636, 56, "#3C1F6B");
  b.band(634, HEIGHT, ["#7B449C", "#35237C", "#1B1450", "#0F0A28"]);
  shimmer(b, [-200, 645, 1120, 520], 60, "#A877D0");
  shimmer(b, [340, 638, 130, 190], 26, "#FFE2B8");
  bridge(b);
  paddler(b, { x: 130, y: 684, scale: 0.36 }, CAST.fin, "#22B5A5");
  paddler(b, { x: 580, y: 668, scale: 0.26 }, CAST.emi, "#FFC845");
  paddler(b, { x: 305, y: 780, scale: 1.1 }, { ...CAST.bea, top: "#FFC845" }, "#FF7350");
};
