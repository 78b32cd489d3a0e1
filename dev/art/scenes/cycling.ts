import {
  type Brush,
  fade,
  HEIGHT,
  oval,
  type Placement,
  polar,
  type Scene,
  TURN,
  WIDTH,
} from "../kit/brush";
import { CAST, type Look } from "../kit/cast";
import { sun, WHITE_HOT } from "../kit/lights";
import { birds, cloud, shimmer } from "../kit/nature";
import { person } from "../kit/person";
import { shadow, skyline } from "../kit/town";
import { repeat } from "../kit/variety";

const IRON = "#2A1648";

/** Repeats a thing every `gap` along the road, and slides the row left by `passes` gaps a loop. */
function passing(b: Brush, gap: number, passes: number, draw: () => void) {
  repeat(Math.ceil(WIDTH / gap) + 2, (i) => b.group({ x: (i - b.phase(passes, 0.8)) * gap }, draw));
}

function bicycle(b: Brush, paint: string) {
  for (const x of [-56, 142]) {
    b.stroke(oval(x, 122, 60), IRON, 9);
    b.stroke(oval(x, 122, 53), "#FCE9C8", 3);
    repeat(8, (i) =>
      b.line([[x, 122], polar([x, 122], 52, TURN * b.phase(4, i / 8))], fade("#FCE9C8", 0.6), 1.6),
    );
  }
  b.stroke(
    "M-56 122 L6 40 L30 118 L114 30 L6 40 M-56 122 L30 118 M142 122 L106 -4 M6 40 L0 20",
    paint,
    8,
  );
  b.stroke("M-16 19 H18 M106 -4 q2 -18 -16 -18", IRON, 9);
  b.beam({ x: 122, y: 16, rotate: -1.35, alpha: 0.7 }, 230, 52, WHITE_HOT);
  sun(b, 122, 16, 7);
}

function cyclist(b: Brush, place: Placement, look: Look, paint: string) {
  const offset = (place.x ?? 0) / 450;
  const pedal = (half: number) => polar([28, 106], 26, TURN * b.phase(5, offset + half));
  b.group(place, () => {
    b.group({ x: 14 * b.wave(1, offset) }, () => {
      shadow(b, 44, 186, 170);
      bicycle(b, paint);
      person(b, look, {
        view: "side",
        lean: 0.36 + 0.015 * b.wave(10),
        nod: -0.3,
        hands: [
          [90, -24],
          [98, -26],
        ],
        feet: [pedal(0), pedal(0.5)],
      });
      b.stroke(
        `M44 -98 Q10 ${-108 + 7 * b.wave(9)} -12 -104 T-52 ${-108 + 9 * b.wave(9, 0.4)}`,
        paint,
        10,
      );
    });
  });
}

export const cycling: Scene = (b) => {
  b.band(0, 640, ["#2B2078", "#8A3E9E", "#FF7A6B", "#FFCF70"]);
  sun(b, 420, 450, 96);
  cloud(b, { x: 150, y: 330, scale: 1.1, alpha: 0.55 }, "#FFB8A8");
  cloud(b, { x: 600, y: 270, scale: 0.8, alpha: 0.4 }, "#FFB8A8");
  birds(b, [300, 270, 200, 60], IRON);
  skyline(b, 632, 170, "#C9608A");
  skyline(b, 641, 100, "#8A4088");
  b.band(640, 760, ["#F5987E", "#8A4A9A"]);
  shimmer(b, [330, 644, 180, 110], 16, WHITE_HOT);
  b.band(756, HEIGHT, ["#6A3A7E", "#281850", "#0F0A28"]);
  b.stroke("M0 690 H720 M0 756 H720", "#4A2468", 8);
  passing(b, 80, 12, () => b.stroke("M0 690 V756", "#4A2468", 7));
  passing(b, 480, 2, () => {
    b.stroke("M0 756 V370 q0 -40 34 -40 q26 0 26 24", IRON, 8);
    sun(b, 60, 374, 14);
    b.fill("M38 372 a22 22 0 0 1 44 0Z", IRON);
  });
  passing(b, 240, 6, () => b.rect(0, 900, 110, 9, fade("#FCE9C8", 0.35), 4));
  cyclist(b, { x: 500, y: 650, scale: 0.74 }, CAST.fin, "#FFC845");
  cyclist(b, { x: 200, y: 630, scale: 1.14 }, { ...CAST.ada, top: "#FCF0DC" }, "#22D0BC");
};
