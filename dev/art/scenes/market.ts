import { arch, type Brush, type Point, polar, type Scene, TURN, WIDTH } from "../kit/brush";
import { CAST } from "../kit/cast";
import { garland } from "../kit/lights";
import { cloud } from "../kit/nature";
import { person, STANDING } from "../kit/person";
import { floor, shadow } from "../kit/town";
import { cycle, mix, repeat, scatter } from "../kit/variety";

const BRIGHTS = ["#F2603F", "#FFC845", "#22B5A5", "#F0558C", "#6F5BEA"];
const BRASS = "#F0B23A";

function square(b: Brush) {
  b.band(0, 500, ["#3A7AD0", "#B8E4F0"]);
  cloud(b, { x: 520, y: 170 }, "#FFFFFF");
  scatter(6, 5, (between, i) => {
    const [x, top] = [i * 150 - 15, between(210, 300)];
    const wall = mix(cycle(BRIGHTS, i), "#FCE9D8", 0.62);
    b.rect(x, top, 150, 780 - top, wall);
    b.fill(`M${x - 6} ${top} l22 -34 h118 l22 34Z`, "#C9603E");
    repeat(8, (pane) => {
      const y = top + 50 + Math.floor(pane / 2) * 104;
      b.fill(arch(x + 42 + (pane % 2) * 66, y, 17, y + 44), mix(wall, "#33307A", 0.35));
    });
  });
  floor(b, 770, ["#E0B490", "#6A4058", "#150E30"]);
  for (const [left, right] of [
    [230, 310],
    [350, 270],
  ] as const) {
    garland(
      b,
      [
        [0, left],
        [WIDTH, right],
      ],
      14,
      ([x, y], i) => {
        b.fill(`M${x - 19} ${y} h38 l${-19 + 7 * b.wave(3, i / 5)} 42Z`, cycle(BRIGHTS, i));
      },
    );
  }
}

function gramophone(b: Brush) {
  b.rect(-42, -36, 84, 36, "#8A4430", 4);
  b.ellipse(0, -39, 38, 6, "#22122B");
  b.group({ x: 28, y: -38, rotate: 0.04 * b.wave(6) }, () => {
    b.fill("M-4 0 C8 -44 -20 -52 -66 -44 L-28 -126 C-16 -80 28 -60 6 0Z", BRASS);
    b.group({ x: -48, y: -86, rotate: 0.44 }, () => {
      b.ellipse(0, 0, 22, 48, "#FFD970");
      b.ellipse(3, 0, 11, 26, "#A8621C");
    });
  });
}

function clock(b: Brush) {
  b.fill(arch(0, -84, 32, 0), "#5A2E3A");
  b.circle(0, -84, 24, "#FFF6EC");
  b.line([[-10, -92], [0, -84], polar([0, -84], 18, TURN * b.phase(1))], "#22122B", 3);
  const bob = polar([0, -56], 38, TURN / 4 + 0.4 * b.wave(4));
  b.line([[0, -56], bob], BRASS, 3);
  b.circle(...bob, 8, BRASS);
}

function trestle(b: Brush) {
  shadow(b, 450, 836, 230);
  b.rect(262, 690, 390, 130, "#27509A", 6);
  repeat(10, (i) =>
    b.fill(`M${262 + i * 39} 690 h39 v30 l-19.5 20 l-19.5 -20Z`, cycle(["#FCE9C8", "#F2603F"], i)),
  );
  b.group({ x: 345, y: 690, scale: 1.05 }, () => gramophone(b));
  b.group({ x: 596, y: 690 }, () => clock(b));
  repeat(3, (i) => b.rect(490 + (i % 2) * 7, 676 - i * 14, 60, 13, cycle(BRIGHTS, i + 1), 3));
  repeat(5, (i) =>
    b.group({ x: 330 + i * 16, y: 830, rotate: i * 0.09 - 0.2 }, () =>
      b.rect(-30, -74, 60, 66, cycle(BRIGHTS, i), 3),
    ),
  );
  b.rect(288, 796, 150, 56, "#C98A54", 4);
  b.stroke("M508 786 v-12 h40 v12", "#5A2E3A", 6);
  b.rect(466, 784, 124, 70, "#A8482E", 9);
  b.stroke("M490 787 v64 M566 787 v64", BRASS, 6);
}

export const market: Scene = (b) => {
  square(b);
  b.stroke("M540 690 V400", "#5A2E3A", 7);
  repeat(6, (i) =>
    b.fill(
      `M540 366 Q${400 + i * 47} 380 ${372 + i * 56} 452 q28 20 56 0 Q${447 + i * 47} 380 540 366Z`,
      cycle(["#E8433F", "#FFF6EC"], i),
    ),
  );
  b.group({ x: 462, y: 680, scale: 1.1 }, () => {
    person(
      b,
      { ...CAST.dev, top: "#1E8A8A" },
      {
        view: "front",
        nod: 0.08 * b.wave(2),
        hands: [
          [-64 + 14 * b.wave(4), -134],
          [38, 6],
        ],
      },
    );
  });
  trestle(b);
  shadow(b, 150, 848, 76);
  b.group({ x: 145, y: 664, scale: 1.18 }, () => {
    const record: Point = [78, -128 + 8 * b.wave(1)];
    const holding = () => {
      b.circle(...record, 38, "#22122B");
      b.group({ x: record[0], y: record[1], rotate: TURN * b.phase(1) }, () =>
        b.stroke("M0 -28 a28 28 0 0 1 26 18 M0 28 a28 28 0 0 1 -26 -18", "#8A80B0", 2.5),
      );
      b.circle(...record, 13, "#FFC845");
    };
    person(b, CAST.emi, {
      view: "side",
      nod: -0.05 + 0.06 * b.wave(1),
      hands: [polar(record, 38, 1.9), polar(record, 40, 1)],
      feet: STANDING,
      holding,
    });
  });
};
