import { type Brush, fade, type Point, polar, TURN } from "./brush";
import type { Look } from "./cast";
import { mix, repeat } from "./variety";

const INK = "#22122B";
const ARM_BONE = 50;
const LEG_BONE = 72;

type Pair = readonly [Point, Point];

/** Positions are relative to the hips. The shoulders are at y = -88 and the eyes at y = -140. */
export interface Pose {
  /** A side view faces right. */
  view: "side" | "front" | "back";
  /** Left then right in the picture; near then far in a side view. */
  hands: Pair;
  /** Left out where something hides the legs. */
  feet?: Pair;
  lean?: number;
  nod?: number;
  eyesShut?: boolean;
  /** Draws what is held, in front of the body and under the hands. */
  holding?: () => void;
}

export const STANDING: Pair = [
  [-20, 144],
  [22, 144],
];
export const AT_EASE: Pair = [
  [-40, 9],
  [40, 9],
];

export const mirrored = ([x, y]: Point): Pair => [
  [-x, y],
  [x, y],
];

/** Where the elbow or knee falls, bending as nearly towards `towards` as it can. */
function joint([ax, ay]: Point, [bx, by]: Point, bone: number, towards: number): Point {
  const across = Math.atan2(by - ay, bx - ax) + TURN / 4;
  const slack = Math.sqrt(Math.max(0, bone ** 2 - (Math.hypot(bx - ax, by - ay) / 2) ** 2));
  // Easing through zero reads as foreshortening, where a plain sign would snap.
  const side = Math.tanh(4 * Math.cos(across - towards));
  return polar([(ax + bx) / 2, (ay + by) / 2], slack * side, across);
}

function taper(b: Brush, from: Point, to: Point, [wide, narrow]: Point, colour: string) {
  const across = Math.atan2(to[1] - from[1], to[0] - from[0]) + TURN / 4;
  b.circle(...from, wide, colour);
  b.circle(...to, narrow, colour);
  b.polygon(
    [
      polar(from, wide, across),
      polar(to, narrow, across),
      polar(to, -narrow, across),
      polar(from, -wide, across),
    ],
    colour,
  );
}

function hairBehind(b: Brush, { hair, hairdo }: Look, turn: number) {
  if (hairdo === "bun") b.circle(-turn * 1.8, -33, 14, hair);
  if (hairdo === "long")
    b.fill(`M-28 -8 Q-30 24 -38 46 Q-8 58 ${34 - turn * 3} 46 Q${28 - turn} 20 27 -8Z`, hair);
  if (hairdo === "afro")
    repeat(10, (i) => b.circle(...polar([-turn * 0.6, -13], 25, (i * TURN) / 10), 16, hair));
}

function face(b: Brush, look: Look, turn: number, eyesShut?: boolean) {
  b.ellipse(0, 0, 25, 28, look.skin);
  if (look.beard)
    b.fill(`M-25 0 Q-24 34 ${turn / 2} 34 Q26 32 25 2 Q18 13 ${turn} 9 Q-16 15 -25 0Z`, look.hair);
  for (const side of [-1, 1]) {
    const x = turn + side * 9;
    if (eyesShut) b.stroke(`M${x - 4} -1 q4 4 8 0`, INK, 1.8);
    else b.ellipse(x, -1, 2.4, 3.1, INK);
    if (!look.beard) b.circle(turn * 0.5 + side * 15, 9, 4.6, fade("#F2504F", 0.3));
  }
  b.stroke(`M${turn + 1} 2 q4 5 -1 6`, mix(look.skin, INK, 0.25), 1.8);
  b.fill(`M${turn - 7} 13 h13 q-1 7 -6.5 7 t-6.5 -7Z`, "#FFF6EC");
  b.fill(
    `M-27 4 C-36 -42 34 -44 27 -4 Q20 -10 ${turn + 6} -19 Q-2 -8 ${turn - 22} -8 L${turn * 0.6 - 22} 6Z`,
    look.hair,
  );
  if (turn) b.circle(-20, 5, 5.5, look.skin);
}

function headwear(b: Brush, { hairdo, top, trousers }: Look) {
  if (hairdo === "beanie") {
    b.fill("M-28 -14 C-28 -52 28 -52 28 -14Z", top);
    b.rect(-30, -22, 60, 12, mix(top, trousers, 0.35), 5);
    b.circle(0, -46, 8, top);
  }
  if (hairdo === "hat") {
    b.rect(-24, -48, 48, 32, trousers, 11);
    b.rect(-24, -28, 48, 8, top);
    b.ellipse(0, -18, 42, 6, trousers);
  }
  if (hairdo === "towel") {
    b.fill(
      "M-29 -2 C-42 -44 -10 -66 8 -58 C34 -52 36 -24 28 -2 Q16 -12 0 -20 Q-16 -12 -29 -2Z",
      "#FFF6EC",
    );
    b.stroke("M0 -20 Q14 -32 20 -48 M-26 -24 Q-8 -32 4 -52", "#DCCFC8", 2.5);
  }
}

function head(b: Brush, look: Look, { view, eyesShut }: Pose) {
  const turn = view === "side" ? 8 : 0;
  hairBehind(b, look, turn);
  if (view === "back") b.ellipse(0, -4, 28, 29, look.hair);
  else {
    b.rect(-8, 16, 16, 29, mix(look.skin, INK, 0.14), 8);
    face(b, look, turn, eyesShut);
  }
  headwear(b, look);
}

/** Draws a figure about 320 tall with its hips at the origin. */
export function person(b: Brush, look: Look, pose: Pose) {
  const { view, hands, feet, lean = 0, nod = 0 } = pose;
  const sideOn = view === "side";
  const chest = sideOn ? 25 : 32;
  const shade = (colour: string, side: number) =>
    sideOn && side > 0 ? mix(colour, INK, 0.2) : colour;

  const arm = (hand: Point, side: number) => {
    const shoulder = polar(polar([0, 0], 88, lean - TURN / 4), side * (sideOn ? 5 : 25), lean);
    const elbow = joint(shoulder, hand, ARM_BONE, sideOn ? 1.9 : TURN / 4 - side * 0.9);
    const sleeve = shade(look.bareArms ? look.skin : mix(look.top, look.trousers, 0.12), side);
    taper(b, shoulder, elbow, look.bareArms ? [11, 8.5] : [13, 10.5], sleeve);
    taper(b, elbow, hand, [8.5, 6], shade(look.skin, side));
    b.circle(...hand, 8.5, shade(look.skin, side));
  };
  const leg = (foot: Point, side: number) => {
    const hip: Point = [side * (sideOn ? 4 : 11), 2];
    // Seen from behind, a knee bends away from the eye and the leg just looks shorter.
    const knee = joint(
      hip,
      foot,
      view === "back" ? 0 : LEG_BONE,
      sideOn ? -0.6 : -TURN / 4 + side * 1.4,
    );
    taper(b, hip, knee, [18, 13.5], shade(look.trousers, side));
    taper(b, knee, foot, [13.5, 9], shade(look.trousers, side));
    b.group({ x: foot[0], y: foot[1], flip: !sideOn && side < 0 }, () => {
      const toe = view === "back" ? 13 : 26;
      b.fill(`M-11 0 H8 Q${toe} 5 ${toe} 14 H-12Z`, shade(look.top, side));
    });
  };

  if (sideOn) arm(hands[1], 1);
  if (feet) {
    leg(feet[1], 1);
    leg(feet[0], -1);
  }
  b.group({ rotate: lean }, () => {
    const waist = chest - 2;
    b.fill(
      `M${-waist} 4 Q${4 - waist} -36 ${-chest} -78 Q${-chest} -103 0 -103 T${chest} -78 Q${waist - 2} -36 ${waist} 4 Q0 12 ${-waist} 4Z`,
      look.top,
    );
    if (view === "back") b.rect(-9, -122, 18, 22, look.skin, 4);
    b.group({ x: sideOn ? 3 : 0, y: -108, rotate: nod }, () => {
      b.group({ y: -30 }, () => head(b, look, pose));
    });
  });
  pose.holding?.();
  if (!sideOn) arm(hands[1], 1);
  arm(hands[0], -1);
}
