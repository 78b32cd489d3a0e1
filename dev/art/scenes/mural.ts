import { type Brush, fade, type Placement, polar, type Scene, TURN, WIDTH } from "../kit/brush";
import { CAST, type Look } from "../kit/cast";
import { birds, cloud } from "../kit/nature";
import { person, STANDING } from "../kit/person";
import { bricks, floor, shadow, skyline } from "../kit/town";
import { cycle, repeat, scatter } from "../kit/variety";

const PAINTS = ["#F0558C", "#FFC845", "#22B5A5", "#6F5BEA", "#FF7A3C"];
const PLUMAGE = "#1F1848";

function toucan(b: Brush) {
  b.clip(
    "M70 470 C50 320 220 290 360 304 C560 280 680 350 660 520 C690 720 560 770 370 756 C150 780 40 690 70 470Z",
    () => {
      repeat(20, (i) => {
        const ray = (step: number) => polar([370, 520], 500, (step * TURN) / 20);
        b.polygon([[370, 520], ray(i), ray(i + 1.02)], cycle(PAINTS, i));
      });
    },
  );
  scatter(8, 12, (between, i) =>
    b.stroke(`M${190 + i * 32} 740 v${between(20, 52)}`, cycle(PAINTS, 7 - Math.floor(i / 2.4)), 5),
  );
  b.circle(370, 520, 178, "#FFF0CE");
  b.stroke("M240 672 Q370 640 510 668", "#1C7A5E", 15);
  b.fill(
    "M392 392 C470 380 490 470 474 560 Q466 630 486 730 L432 722 L416 650 C330 630 326 540 346 470Z",
    PLUMAGE,
  );
  b.fill("M384 404 C440 396 446 470 414 520 Q380 560 338 540 Q336 470 384 404Z", "#FFC845");
  b.fill("M444 510 Q484 590 440 650 Q396 590 444 510Z", "#6F5BEA");
  b.fill("M388 400 C310 366 220 400 204 478 Q290 446 376 466Z", "#FF7A3C");
  b.fill("M222 472 Q300 436 380 446 L374 474 Q300 488 222 472Z", "#E8334F");
  b.fill("M244 416 Q212 440 204 478 L246 462Z", PLUMAGE);
  b.circle(406, 436, 15, "#22B5A5");
  b.circle(406, 436, 7, PLUMAGE);
}

function painter(b: Brush, place: Placement, look: Look, paint: string) {
  const offset = (place.x ?? 0) / 600;
  const [x, y] = [70 + 10 * b.wave(3, offset + 0.25), -118 + 34 * b.wave(3, offset)];
  const can = () => {
    b.glow(x + 66, y - 34, 56, paint, 1);
    b.beam({ x: x + 4, y: y - 26, rotate: -1.7 }, 90, 30, paint);
    scatter(3, 14, (between) => {
      const flown = b.phase(12, between(0, 1));
      b.circle(
        ...polar([x + 4, y - 26], 80 * flown, between(-0.45, 0.2)),
        2,
        fade("#FFFFFF", 1 - flown),
      );
    });
    b.group({ x: x + 2, y: y + 18 }, () => sprayCan(b, paint));
  };
  b.group(place, () => {
    person(b, look, {
      view: "side",
      lean: 0.04 + 0.04 * b.wave(3, offset),
      nod: -0.15,
      hands: [
        [x, y],
        [-26, 0],
      ],
      feet: STANDING,
      holding: can,
    });
  });
}

function sprayCan(b: Brush, paint: string) {
  b.rect(-3, -48, 6, 8, PLUMAGE);
  b.rect(-10, -42, 20, 42, "#ECE8F5", 5);
  b.rect(-10, -32, 20, 22, paint);
}

export const mural: Scene = (b) => {
  b.band(0, 260, ["#2E7AD0", "#9ADCF0"]);
  cloud(b, { x: 180, y: 170 }, "#FFFFFF");
  skyline(b, 260, 120, "#6FA0D0");
  birds(b, [420, 90, 200, 70], "#27407E");
  b.band(250, 810, ["#2F4A9A", "#3A3A8A"]);
  toucan(b);
  bricks(b, [0, 256, WIDTH, 560], "#8A8AC8");
  b.rect(0, 238, WIDTH, 20, "#E8D8C8");
  floor(b, 806, ["#C9A8A0", "#54385E", "#150E30"]);
  shadow(b, 150, 848, 80);
  shadow(b, 590, 838, 80);
  b.stroke(
    "M560 690 L536 836 M620 690 L644 836 M550 690 H630 M552 740 H628 M544 790 H636",
    "#FCE9C8",
    9,
  );
  painter(
    b,
    { x: 592, y: 544, scale: 0.92, flip: true },
    { ...CAST.fin, top: "#E8334F" },
    "#22E0C8",
  );
  painter(
    b,
    { x: 140, y: 672, scale: 1.12 },
    { ...CAST.ada, top: "#22B5A5", trousers: "#1F1848" },
    "#FF3D8C",
  );
  PAINTS.forEach((paint, i) =>
    b.group({ x: 290 + i * 36, y: 858 + (i % 2) * 10 }, () => sprayCan(b, paint)),
  );
};
