import { type Brush, HEIGHT, type Placement, type Scene, WIDTH } from "../kit/brush";
import { CAST } from "../kit/cast";
import { motes, WHITE_HOT } from "../kit/lights";
import { fern, hills } from "../kit/nature";
import { person, STANDING } from "../kit/person";
import { shadow } from "../kit/town";
import { cycle, mix, repeat, scatter } from "../kit/variety";

function trunks(b: Brush, count: number, girth: number, colour: string) {
  scatter(count, count, (between, i) => {
    const x = 30 + (i * (WIDTH - 60)) / (count - 1) + between(-18, 18);
    const fork = between(260, 460);
    b.fill(
      `M${x - girth * 0.6} 0 h${girth * 1.2} L${x + girth} 720 q4 50 ${girth} 70 h${-girth * 4} q${girth} -20 ${girth} -70Z`,
      colour,
    );
    b.stroke(
      `M${x} ${fork} q${i % 2 ? 70 : -70} -40 ${i % 2 ? 96 : -96} -190`,
      colour,
      girth * 0.5,
    );
  });
}

function mushroom(b: Brush, place: Placement, cap: string) {
  b.group(place, () => {
    b.fill("M-8 -44 H8 L13 -4 Q0 5 -13 -4Z", "#FCF0DC");
    b.ellipse(0, -40, 38, 7, "#E0C0A0");
    b.fill("M-42 -41 C-36 -88 36 -88 42 -41 Q0 -46 -42 -41Z", cap);
    repeat(5, (i) => b.ellipse(i * 13 - 26, -52 - (i % 2) * 13, 4.5, 3.4, "#FFF6EC"));
  });
}

function basket(b: Brush) {
  b.stroke("M-36 44 C-36 -14 36 -14 36 44", "#A8662E", 5);
  repeat(3, (i) =>
    mushroom(b, { x: i * 18 - 18, y: 60, scale: 0.45, rotate: (i - 1) * 0.4 }, "#E8922E"),
  );
  b.fill("M-44 44 H44 L34 88 H-34Z", "#D9994E");
  b.stroke(
    "M-42 46 H42 M-39 60 H39 M-36 74 H36 M-20 46 l3 40 M0 46 v40 M20 46 l-3 40",
    "#A8662E",
    2.5,
  );
}

function owl(b: Brush) {
  b.stroke("M-110 24 Q-40 -4 50 4", "#123A3C", 13);
  b.ellipse(0, -32, 26, 35, "#A8663E");
  b.ellipse(0, -24, 16, 23, "#F2D2A8");
  b.group({ y: -66, rotate: 0.3 * b.wave(1) }, () => {
    b.fill("M-26 -28 L-10 -19 H10 L26 -28 C40 30 -40 30 -26 -28Z", "#A8663E");
    for (const x of [-11, 11]) {
      b.circle(x, -4, 10.5, WHITE_HOT);
      b.circle(x, -4, 5, "#22122B");
    }
    b.fill("M-4 3 h8 l-4 10Z", "#FFA133");
  });
}

export const forest: Scene = (b) => {
  b.band(0, 780, ["#1C5A54", "#7CBE86", "#F2EBA8"]);
  b.glow(470, 380, 420, WHITE_HOT, 0.9);
  trunks(b, 10, 11, "#8ABE8E");
  hills(b, 690, 16, ["#7CB478", "#3E8A62"]);
  trunks(b, 5, 19, "#478A70");
  trunks(b, 2, 52, "#123A3C");
  scatter(14, 60, (between, i) =>
    b.circle(
      between(0, WIDTH),
      between(-20, 240 - i * 2),
      between(40, 74),
      mix("#3E8A62", "#0E3034", i / 60),
    ),
  );
  hills(b, 770, 10, ["#3E8A4E", "#10302E"]);
  b.band(960, HEIGHT, ["#0F0A2800", "#0F0A28"]);
  repeat(4, (i) =>
    b.beam(
      { x: 660, y: -20, rotate: 0.16 + i * 0.17, alpha: 0.3 + 0.1 * b.wave(1, i / 3) },
      980,
      50,
      WHITE_HOT,
    ),
  );
  b.group({ x: 150, y: 420 }, () => owl(b));
  shadow(b, 500, 800, 70);
  b.group({ x: 500, y: 644, flip: true }, () => {
    person(b, CAST.cal, {
      view: "side",
      nod: 0.2,
      hands: [
        [50, -22],
        [-14, 4],
      ],
      feet: STANDING,
      holding: () => b.group({ x: 50, y: -24, rotate: 0.1 * b.wave(2) }, () => basket(b)),
    });
  });
  shadow(b, 200, 830, 120);
  b.group({ x: 190, y: 742, scale: 1.2 }, () => {
    const lift = b.wave(1, 0.2);
    const [x, y] = [100 - 4 * lift, -40 - 44 * lift];
    person(
      b,
      { ...CAST.bea, top: "#FFC845" },
      {
        view: "side",
        lean: 0.3 - 0.14 * lift,
        nod: -0.15 * lift,
        hands: [
          [x, y],
          [56, -6],
        ],
        feet: [
          [-6, 60],
          [44, 60],
        ],
        holding: () => mushroom(b, { x: x + 2, y: y + 6, scale: 0.75 }, "#E8922E"),
      },
    );
  });
  scatter(4, 6, (between, i) =>
    mushroom(
      b,
      {
        x: cycle([360, 412, 322, 560, 606, 84], i),
        y: between(838, 866),
        scale: cycle([1.15, 0.7, 0.5], i),
        rotate: between(-0.2, 0.2),
      },
      "#E8433F",
    ),
  );
  for (const x of [10, 710]) fern(b, { x, y: 1040, scale: 1.35 }, "#0E3034");
  scatter(19, 10, (between, i) => {
    const fallen = b.phase(1, i / 10);
    const swing = b.wave(2, between(0, 1));
    const place = {
      x: between(60, 660) + 34 * swing,
      y: 200 + 560 * fallen,
      rotate: -0.8 * swing,
      alpha: Math.min(1, 3 * Math.sin(Math.PI * fallen)),
    };
    b.group(place, () =>
      b.fill("M-16 0 Q0 -15 16 0 Q0 15 -16 0Z", cycle(["#E8922E", "#D9603A"], i)),
    );
  });
  motes(b, [60, 340, 600, 440], 24, "#FFF7B0");
};
