import { type Brush, fade, type Placement, type Scene } from "../kit/brush";
import { CAST, type Look } from "../kit/cast";
import { festoon, flame, paperLantern, starfield, WHITE_HOT } from "../kit/lights";
import { shimmer, steam } from "../kit/nature";
import { person } from "../kit/person";
import { floor, skyline } from "../kit/town";
import { cycle, mix, repeat, scatter } from "../kit/variety";

const TOSSES = 4;

function booth(b: Brush) {
  b.rect(100, 380, 520, 300, b.gradient(380, 680, ["#8A3428", "#F5A04C"]));
  b.glow(360, 540, 330, "#FFE2A0", 0.7);
  repeat(4, (i) => {
    b.rect(128 + i * 30, 450, 23, 76, "#FCE9C8", 2);
    b.stroke(`M${134 + i * 30} 464 h11 m-9 12 l8 6 m-10 12 h11 m-5 -5 v22`, "#A8322C", 2.5);
  });
  b.stroke("M100 380 V830 M620 380 V830", "#4A2028", 14);
  repeat(10, (i) => {
    const [top, hem] = [110 + i * 50, 60 + i * 60];
    const canvas = cycle(["#E8433F", "#FCE9C8"], i);
    b.fill(`M${top} 300 h50 L${hem + 60} 384 h-60Z`, mix(canvas, "#3A1B50", 0.25));
    b.fill(`M${hem} 383 h60 v12 a30 24 0 0 1 -60 0Z`, canvas);
  });
}

function cook(b: Brush) {
  const jerk = b.wave(TOSSES, 0.5);
  const wok = () =>
    b.group({ x: 128, y: -46 - 7 * jerk, rotate: -0.1 * jerk }, () => {
      const airborne = Math.sin(Math.PI * b.phase(TOSSES, 0.4));
      scatter(6, 20, (between, i) => {
        const place = {
          x: between(-36, 36) * (0.7 + 0.5 * airborne),
          y: 12 - between(30, 112) * airborne,
          rotate: between(0, 6) + 2 * airborne,
        };
        b.group(place, () => {
          if (i % 2) b.stroke("M-11 0 q5 -8 11 0 t11 0", WHITE_HOT, 3.5);
          else b.rect(-5, -4, 11, 8, cycle(["#D92E2E", "#2E9A4A"], i / 2), 3);
        });
      });
      b.stroke("M-50 4 L-84 0", "#2A1838", 7);
      b.fill("M-56 -2 H56 C46 40 -46 40 -56 -2Z", "#2A1838");
    });
  for (const x of [98, 158, 128]) flame(b, { x, y: 6, scale: 1.6 });
  person(
    b,
    { ...CAST.cal, top: "#27509A" },
    {
      view: "side",
      lean: 0.05 + 0.03 * jerk,
      hands: [
        [48, -46],
        [40, -14],
      ],
      holding: wok,
    },
  );
}

function diner(b: Brush, place: Placement, look: Look) {
  const lift = -84 - 20 * b.wave(2, (place.x ?? 0) / 700);
  b.group(place, () => {
    b.stroke("M-22 26 L-32 124 M22 26 L32 124 M-26 84 H26", "#2A1428", 7);
    b.rect(-36, 16, 72, 14, "#E8433F", 7);
    person(b, look, {
      view: "side",
      lean: 0.1,
      hands: [
        [40, lift],
        [66, -42],
      ],
      feet: [
        [34, 92],
        [52, 86],
      ],
    });
    b.stroke(`M30 ${lift + 2} l44 -10`, "#2A1428", 3);
    b.stroke(
      `M62 ${lift - 6} q-4 20 0 ${-lift - 58} M69 ${lift - 7} q4 20 0 ${-lift - 58}`,
      WHITE_HOT,
      3,
    );
    b.fill("M38 -68 h60 c-4 34 -56 34 -60 0Z", "#F4F0FF");
  });
}

export const stall: Scene = (b) => {
  b.band(0, 820, ["#0F0A28", "#22205E", "#5A3078"]);
  starfield(b, 40, 240);
  skyline(b, 812, 660, "#1E1848");
  festoon(b, 200, 170);
  floor(b, 810, ["#5A2E4A", "#1E1238", "#0F0A28"]);
  shimmer(b, [120, 850, 480, 260], 30, "#F5A04C");
  booth(b);
  b.group({ x: 290, y: 664, scale: 1.22 }, () => cook(b));
  steam(b, { x: 450, y: 580, scale: 1.2 });
  b.rect(100, 680, 520, 150, b.gradient(680, 830, ["#157A80", "#123E58"]));
  repeat(12, (i) => b.stroke(`M${140 + i * 40} 690 V828`, fade("#0F0A28", 0.25), 3));
  b.rect(80, 668, 560, 22, "#E5A562", 6);
  for (const x of [84, 636]) paperLantern(b, { x, y: 410, scale: 1.1 }, "#FF5A3C");
  diner(b, { x: 130, y: 750, scale: 0.95 }, CAST.emi);
  diner(b, { x: 580, y: 760, scale: 0.95, flip: true }, CAST.dev);
};
