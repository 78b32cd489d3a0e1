import {
  arch,
  type Brush,
  HEIGHT,
  type Placement,
  type Point,
  polar,
  type Scene,
  TURN,
} from "../kit/brush";
import { CAST, type Look } from "../kit/cast";
import { flame, LAMPLIGHT, paperLantern } from "../kit/lights";
import { birds, ripples, shimmer } from "../kit/nature";
import { person } from "../kit/person";
import { mix, repeat } from "../kit/variety";

const VAULTS = 9;
const FAR_END: Point = [360, 590];

/** Each vault grows into the place of the one before it, so the walk never ends. */
function vault(b: Brush, depth: number) {
  const distance = Math.max(0, depth) / VAULTS;
  const stone =
    distance < 0.35
      ? mix("#24122E", "#B8643A", distance / 0.35)
      : mix("#B8643A", "#0E5A66", Math.min(1, (distance - 0.35) / 0.35));
  b.group(
    {
      x: FAR_END[0],
      y: FAR_END[1],
      scale: 7.4 * 0.73 ** depth,
      alpha: Math.min(1, VAULTS - 1 - depth),
    },
    () => {
      b.fill(`M-400 -400 V100 H400 V-400Z ${arch(0, 0, 100, 100)}`, mix(stone, "#140A26", 0.4));
      b.stroke("M-108 92 V0 a108 108 0 0 1 216 0 V92", stone, 17);
      const mortar = mix(stone, "#140A26", 0.5);
      repeat(15, (i) =>
        b.line(
          [polar([0, 0], 100, (-i * TURN) / 28), polar([0, 0], 117, (-i * TURN) / 28)],
          mortar,
          1.1,
        ),
      );
      for (const x of [-120, 97]) b.rect(x, 88, 23, 13, stone);
      repeat(4, (i) => b.stroke(`M-117 ${22 + i * 22} h17 m200 0 h17`, mortar, 1.1));
    },
  );
}

function explorer(b: Brush, place: Placement, look: Look, carry: (hand: Point) => void) {
  const offset = (place.x ?? 0) / 500;
  const step = b.wave(4, offset);
  const hand: Point = [78, -128 + 5 * b.wave(2, offset)];
  b.group(place, () => {
    ripples(b, 0, 150, 130, "#FFD79A");
    b.group({ y: 2 * b.wave(8, offset) }, () => {
      carry(hand);
      person(b, look, {
        view: "back",
        lean: 0.02 * step,
        hands: [[-42, 2 + 5 * step], hand],
        feet: [
          [-16, 146 + 7 * step],
          [16, 146 - 7 * step],
        ],
      });
      b.rect(-24, -88, 48, 68, "#5A2E3A", 14);
      b.rect(-17, -54, 34, 26, "#8A4A44", 6);
    });
  });
}

export const tunnel: Scene = (b) => {
  b.band(0, FAR_END[1], ["#0E5A66", "#0E5A66"]);
  b.band(FAR_END[1], HEIGHT, ["#1C8A8A", "#4A3A48", "#1E1230", "#0F0A28"]);
  repeat(VAULTS, (i) => vault(b, VAULTS - 1 - i - b.phase(1)));
  b.glow(...FAR_END, 210, "#7FFFE0", 0.95);
  shimmer(b, [280, 660, 160, 200], 18, "#8FF0DC");
  shimmer(b, [430, 850, 190, 260], 18, LAMPLIGHT);
  birds(b, [220, 330, 200, 80], "#140A26");
  explorer(b, { x: 250, y: 680, scale: 0.85, flip: true }, CAST.emi, ([x, y]) => {
    b.stroke(`M${x - 8} ${y + 10} l54 -62`, "#3A1B20", 5);
    paperLantern(b, { x: x + 46, y: y - 52, scale: 0.8 }, "#FFB23E");
  });
  explorer(b, { x: 430, y: 680, scale: 1.08 }, { ...CAST.fin, top: "#FFC845" }, ([x, y]) => {
    b.glow(x, y - 70, 330, "#FF9A3C", 0.55);
    b.stroke(`M${x - 3} ${y + 26} l9 -78`, "#3A1B20", 10);
    flame(b, { x: x + 6, y: y - 44, scale: 2.6 });
  });
};
