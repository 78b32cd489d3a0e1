import { arch, type Brush, fade, polar, type Scene, TURN, WIDTH } from "../kit/brush";
import { CAST } from "../kit/cast";
import { LAMPLIGHT, WHITE_HOT } from "../kit/lights";
import { mirrored, person, STANDING } from "../kit/person";
import { audience, bricks, floor, shadow } from "../kit/town";
import { repeat } from "../kit/variety";

const BRASS = "#FFC845";

function bassist(b: Brush) {
  const bass = () =>
    b.group({ x: 46, y: 150, rotate: 0.02 * b.wave(3) }, () => {
      b.fill(
        "M0 -8 C-78 -4 -70 -76 -40 -96 Q-28 -112 -44 -128 C-56 -170 -20 -186 0 -188 C20 -186 56 -170 44 -128 Q28 -112 40 -96 C70 -76 78 -4 0 -8Z",
        b.gradient(-190, 0, ["#E58A3C", "#9A4420"]),
      );
      b.stroke("M0 6 V-50 M0 -110 V-318", "#2A1420", 10);
      b.stroke("M-22 -108 q-8 16 -4 36 M22 -108 q8 16 4 36", "#2A1420", 3);
      b.stroke("M-2.5 -50 V-310 M2.5 -50 V-310 M-12 -80 H12", "#FCE9C8", 1.2);
      b.circle(0, -324, 10, "#B85E28");
    });
  person(b, CAST.bea, {
    view: "side",
    eyesShut: true,
    nod: 0.12 * b.wave(6),
    hands: [
      [38 + 7 * b.wave(12), 4],
      [48, -122 + 18 * b.wave(3)],
    ],
    feet: STANDING,
    holding: bass,
  });
}

function saxophonist(b: Brush) {
  const lean = -0.08 + 0.1 * b.wave(2);
  const onHorn = (radius: number, angle: number) => polar([0, 0], radius, angle + lean);
  const saxophone = () =>
    b.group({ rotate: lean }, () => {
      b.stroke("M14 -122 Q46 -130 52 -104", BRASS, 7);
      b.fill(
        "M46 -106 H58 L60 -14 Q66 -2 72 -16 L74 -52 L112 -34 Q96 -24 94 -6 C88 34 36 30 38 -12Z",
        b.gradient(-110, 24, ["#FFE08A", BRASS, "#D9902A"]),
      );
      b.group({ x: 93, y: -44, rotate: 0.45 }, () => b.ellipse(0, 0, 23, 8, "#A8621C"));
      repeat(5, (i) => b.circle(53, -92 + i * 16, 3.6, WHITE_HOT));
    });
  person(b, CAST.dev, {
    view: "side",
    lean,
    eyesShut: true,
    hands: [onHorn(54 + 2 * b.wave(18), -0.6), onHorn(100, -0.92)],
    feet: [
      [-22, 141],
      [30, 137 + 4 * b.wave(12)],
    ],
    holding: saxophone,
  });
}

function drummer(b: Brush) {
  const hands = [
    [-46, -44 + 12 * b.wave(12)],
    [46, -44 - 12 * b.wave(12)],
  ] as const;
  person(b, CAST.cal, { view: "front", nod: 0.1 * b.wave(6), hands, feet: mirrored([62, 116]) });
  for (const [x, y] of hands) b.stroke(`M${x} ${y} l${-x * 0.7} ${(y + 36) * 1.6}`, "#FCE9C8", 4);
  b.stroke("M88 -70 V130", "#C9BDD5", 4);
  b.group({ x: 88, y: -72, rotate: 0.1 * b.wave(6) }, () => b.ellipse(0, 0, 44, 6, BRASS));
  for (const x of [-62, 6]) {
    b.rect(x, -14, 56, 42, "#FCE9C8", 5);
    b.rect(x, -8, 56, 30, "#1E8A8A");
  }
  b.circle(0, 76, 58, "#1E8A8A");
  b.circle(0, 76, 49, "#FCE9C8");
  b.circle(0, 76, 18, "#C2334D");
}

export const jazz: Scene = (b) => {
  b.band(0, 800, ["#1A0C26", "#4A1E30", "#5E2A30"]);
  bricks(b, [0, 0, WIDTH, 800], "#C0603E");
  b.stroke(arch(360, 530, 312, 800), "#8A4436", 44);
  repeat(21, (i) =>
    b.line(
      [polar([360, 530], 290, (-i * TURN) / 40), polar([360, 530], 334, (-i * TURN) / 40)],
      "#4A1E30",
      4,
    ),
  );
  b.clip(arch(360, 530, 292, 800), () => {
    b.band(230, 800, ["#3A0C2C", "#A31E44", "#7A1638"]);
    repeat(15, (i) => b.rect(60 + i * 42, 230, 17, 580, fade("#2A0820", 0.28), 8));
  });
  floor(b, 790, ["#8A4A34", "#2A1228", "#0F0A28"]);
  b.ellipse(360, 826, 270, 30, fade(LAMPLIGHT, 0.3));
  for (const side of [-1, 1])
    b.beam(
      { x: 360 + side * 256, y: -10, rotate: side * 0.27 + 0.06 * b.wave(1), alpha: 0.5 },
      930,
      190,
      "#FFD79A",
    );
  b.glow(350, 560, 300, LAMPLIGHT, 0.5);
  b.group({ x: 545, y: 680, scale: 0.92 }, () => drummer(b));
  b.group({ x: 142, y: 656, scale: 1.02 }, () => bassist(b));
  shadow(b, 335, 840, 80);
  b.group({ x: 325, y: 640, scale: 1.28 }, () => saxophonist(b));
  repeat(5, (i) => {
    const age = b.phase(1, i / 5);
    b.group(
      {
        x: 450 + 30 * age + 30 * age * b.wave(1, i * 0.6),
        y: 560 - 260 * age,
        rotate: 0.3 * b.wave(2, i / 3),
        alpha: Math.sin(Math.PI * age),
      },
      () => {
        b.ellipse(0, 0, 10, 8, WHITE_HOT);
        b.stroke("M8 0 V-34 q4 10 15 13", WHITE_HOT, 4);
      },
    );
  });
  audience(b, 1090, 1.25, "#150A24");
};
