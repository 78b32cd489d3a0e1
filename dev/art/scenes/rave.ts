import { arch, type Brush, fade, HEIGHT, oval, type Scene } from "../kit/brush";
import { CAST, silhouette } from "../kit/cast";
import { neonTube, sun } from "../kit/lights";
import { person, STANDING } from "../kit/person";
import { cycle, repeat, scatter } from "../kit/variety";

const BEATS = 12;
const LASERS = ["#FF3DA6", "#38E8FF", "#A47BFF"];

function speakerStack(b: Brush, x: number) {
  repeat(3, (i) => {
    const y = 470 + i * 104;
    b.rect(x - 54, y, 108, 100, "#170C36", 8);
    b.stroke(oval(x, y + 50, 38), "#7A45C8", 4);
    b.circle(x, y + 50, 28 + 3 * b.wave(BEATS), "#2E1A5E");
    b.circle(x, y + 50, 10 + 2 * b.wave(BEATS), "#38E8FF");
  });
}

function discJockey(b: Brush) {
  b.group({ x: 360, y: 640 + 5 * b.wave(BEATS), scale: 1.3 }, () => {
    person(b, CAST.ada, {
      view: "front",
      eyesShut: true,
      hands: [
        [-70 + 10 * b.wave(BEATS), -12],
        [72, -160 + 12 * b.wave(BEATS)],
      ],
    });
    b.stroke("M-29 -140 C-32 -190 32 -190 29 -140", "#F4F0FF", 5);
    for (const x of [-36, 23]) b.rect(x, -152, 13, 28, "#F4F0FF", 6);
  });
  for (const x of [275, 445]) b.rect(x - 48, 626, 96, 14, "#C9BDF5", 5);
  b.rect(200, 638, 320, 150, "#170C36", 8);
  repeat(14, (bar) => {
    const height = 56 + 26 * b.wave(BEATS, bar * 0.37) + 20 * b.wave(3, bar / 9);
    b.rect(
      216 + bar * 21,
      760 - height,
      15,
      height,
      b.gradient(660, 760, ["#FFC845", "#FF3DA6", "#6A3DE0"]),
      3,
    );
  });
}

function dancers(b: Brush, y: number, scale: number, colour: string) {
  scatter(y, Math.ceil(5.5 / scale), (between, i) => {
    const offset = between(0, 0.3);
    const sway = 16 * b.wave(BEATS / 4, offset);
    b.group(
      {
        x: (i * 135 + between(10, 50)) * scale,
        y: y + between(0, 30) + 7 * b.wave(BEATS, offset),
        scale,
      },
      () => {
        person(b, silhouette(cycle(Object.values(CAST), i), colour), {
          view: "back",
          hands: [
            [sway - 52, i % 3 ? -176 : -10],
            [sway + 52, -178],
          ],
          feet: STANDING,
        });
      },
    );
  });
}

export const rave: Scene = (b) => {
  b.band(0, HEIGHT, ["#0F0A28", "#2C1160", "#7A1C86", "#B02A8C", "#2C1160", "#0F0A28"]);
  for (const x of [100, 620]) {
    b.fill(arch(x, 320, 62, 450), fade("#5F7BFF", 0.35));
    b.stroke(
      `M${x - 21} 260 V450 M${x + 21} 260 V450 M${x - 62} 320 h124 m0 44 h-124 m0 44 h124`,
      "#2C1160",
      5,
    );
  }
  b.glow(360, 500, 420, "#FF3DA6", 0.8);
  b.circle(360, 490, 150, b.gradient(340, 640, ["#38E8FF", "#7A5BFF", "#FF3DA6"]));
  neonTube(b, oval(360, 490, 176), "#FF3DA6");
  b.stroke("M0 190 H720 M0 226 H720", "#4B3490", 5);
  repeat(18, (i) => b.stroke(`M${i * 40} 226 l20 -36 l20 36`, "#4B3490", 3));
  repeat(4, (i) => {
    const lamp = { x: 105 + i * 170, y: 240, rotate: (i - 1.5) * 0.2 + 0.5 * b.wave(1, i / 2) };
    b.beam({ ...lamp, alpha: 0.5 }, 720, 90, cycle(LASERS, i + 1));
    repeat(3, (ray) =>
      b.beam({ ...lamp, rotate: lamp.rotate + (ray - 1) * 0.12 }, 760, 1, cycle(LASERS, i + 1)),
    );
    b.circle(lamp.x, lamp.y, 17, "#170C36");
    sun(b, lamp.x, lamp.y + 3, 9);
  });
  speakerStack(b, 118);
  speakerStack(b, 602);
  discJockey(b);
  dancers(b, 905, 0.82, "#2A1059");
  b.band(900, HEIGHT, ["#0F0A2800", "#0F0A28", "#0F0A28"]);
  dancers(b, 1130, 1.35, "#0F0A28");
};
