import { arch, type Brush, fade, HEIGHT, type Placement, type Scene } from "../kit/brush";
import { CAST, type Look } from "../kit/cast";
import { candle, festoon, LAMPLIGHT, moon, starfield, sun } from "../kit/lights";
import { steam } from "../kit/nature";
import { person, type Pose } from "../kit/person";
import { shadow, skyline } from "../kit/town";
import { cycle, repeat, scatter } from "../kit/variety";

const TABLE = 700;

function room(b: Brush) {
  b.band(0, HEIGHT, ["#10202E", "#1C5454", "#246A5E", "#14263A", "#0F0A28"]);
  repeat(18, (i) => b.rect(i * 40 + 8, 0, 14, 800, fade("#0F0A28", 0.08)));
  const window = arch(360, 380, 125, 620);
  b.clip(window, () => {
    b.band(250, 620, ["#1B1450", "#5E3A9E", "#F08A8A"]);
    starfield(b, 120, 460);
    moon(b, 415, 335, 22);
    skyline(b, 620, 170, "#2B1C5E");
  });
  b.stroke(`${window} M360 255 V620 M235 400 H485`, "#F2D2A8", 9);
  for (const x of [130, 590]) {
    b.rect(x - 44, 410, 88, 100, "#E0A63C", 4);
    b.rect(x - 36, 418, 72, 84, "#FCE9C8");
    b.circle(x + 12, 444, 12, "#F2603F");
    b.fill(`M${x - 36} 502 l24 -44 l20 26 l10 -12 l18 30Z`, "#27509A");
    b.stroke(`M${x} 0 V290`, "#10142A", 3);
    b.beam({ x, y: 290, alpha: 0.4 }, 480, 250, LAMPLIGHT);
    sun(b, x, 332, 15);
    b.fill(`M${x - 54} 330 a54 48 0 0 1 108 0Z`, "#F2603F");
  }
}

function guest(b: Brush, place: Placement, look: Look, view: Pose["view"]) {
  const cheer = b.wave(2, 0.2 + (place.x ?? 0) / 5000);
  const [x, y] = [53 + 10 * cheer, -104 - 30 * cheer];
  const glass = () =>
    b.group({ x, y, rotate: 0.12 * cheer }, () => {
      b.stroke("M0 -14 V16 m-9 0 h18", "#F4F0FF", 3);
      b.fill("M-12 -48 H12 C22 -4 -22 -4 -12 -48Z", fade("#FFFFFF", 0.75));
      b.fill("M-12 -34 H12 C13 -11 -13 -11 -12 -34Z", "#B01C48");
    });
  b.group(place, () => {
    person(b, look, {
      view,
      lean: 0.04 * cheer,
      nod: -0.1 * cheer,
      eyesShut: place.flip,
      hands: [view === "side" ? [56, -16] : [-20, -12], [x, y]],
      holding: glass,
    });
  });
}

function feast(b: Brush) {
  b.fill(`M70 ${TABLE} H650 L740 830 H-20Z`, "#FCE9C8");
  b.band(830, HEIGHT, ["#C9A08E", "#3A2440", "#0F0A28"]);
  b.fill(`M300 ${TABLE} H420 L450 830 H270Z`, "#D9483B");
  b.rect(270, 830, 180, 260, b.gradient(830, 1090, ["#A8322C", "#A8322C00"]));
  scatter(2, 4, (between, i) => {
    const [x, y] = [cycle([180, 540, 130, 590], i), i < 2 ? 728 : 790];
    shadow(b, x, y + 14, 60);
    b.ellipse(x, y, 62, 19, "#27509A");
    b.ellipse(x, y - 1, 50, 14, "#FFFFFF");
    repeat(12, (bite) =>
      b.ellipse(
        x + between(-30, 30),
        y + between(-11, 2),
        11,
        7,
        cycle(["#4AA84A", "#F2603F", "#FFC845"], bite),
      ),
    );
  });
  for (const x of [340, 380]) candle(b, x, 712, 40);
  shadow(b, 360, 800, 84);
  b.stroke("M282 748 H438", "#B8541E", 12);
  b.fill("M292 732 H428 C436 822 284 822 292 732Z", "#E5782E");
  b.ellipse(360, 732, 68, 16, "#8A3418");
  b.ellipse(360, 734, 58, 11, "#FFC845");
  steam(b, { x: 360, y: 730 });
}

export const supper: Scene = (b) => {
  room(b);
  festoon(b, 170, 170);
  b.glow(360, 640, 420, LAMPLIGHT, 0.5);
  guest(b, { x: 272, y: TABLE, scale: 1.12 }, CAST.ada, "front");
  guest(b, { x: 448, y: TABLE, scale: 1.12, flip: true }, CAST.cal, "front");
  guest(b, { x: 112, y: TABLE + 24, scale: 1.18 }, CAST.emi, "side");
  guest(
    b,
    { x: 608, y: TABLE + 24, scale: 1.18, flip: true },
    { ...CAST.bea, hair: "#E4DEE8", top: "#6F5BEA" },
    "side",
  );
  feast(b);
};
