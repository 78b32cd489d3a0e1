import { type Brush, fade, type Placement, polar, type Scene } from "../kit/brush";
import { CAST, type Look } from "../kit/cast";
import { LAMPLIGHT, sun, WHITE_HOT } from "../kit/lights";
import { birds, cloud, fern, hills, ripples } from "../kit/nature";
import { mirrored, person } from "../kit/person";
import { floor } from "../kit/town";
import { mix, repeat } from "../kit/variety";

const TIMBER = "#4A2248";

function sitter(b: Brush, place: Placement, look: Look, mat: string) {
  const reach = polar([25, -88], 92, -0.35 - 1.2 * b.wave(1, 0.08));
  b.group(place, () => {
    b.fill("M-104 8 H104 L128 44 H-128Z", mat);
    b.stroke("M-12 2 L-70 12 L22 26", look.trousers, 30);
    b.stroke("M12 2 L70 12 L-16 27", mix(look.trousers, "#FFFFFF", 0.08), 30);
    b.ellipse(-36, 28, 17, 9, look.skin);
    person(
      b,
      { ...look, bareArms: true },
      { view: "front", eyesShut: true, hands: mirrored(reach) },
    );
  });
}

function singingBowl(b: Brush, place: Placement) {
  b.group(place, () => {
    ripples(b, 0, -36, 90, WHITE_HOT);
    b.fill("M-34 -30 C-36 10 36 10 34 -30Z", b.gradient(-30, 0, ["#FFD970", "#C27A28"]));
    b.ellipse(0, -30, 34, 7, "#9A5A20");
  });
}

export const yoga: Scene = (b) => {
  b.band(0, 680, ["#4A3A9E", "#B062A8", "#FF8F86", "#FFCF8A"]);
  repeat(4, (i) => {
    const age = b.phase(1, i / 4);
    b.circle(360, 520, 130 + 280 * age, fade(WHITE_HOT, 0.17 * (1 - age)));
  });
  sun(b, 360, 520, 132);
  cloud(b, { x: 110, y: 450, alpha: 0.6 }, "#FFD9C8");
  cloud(b, { x: 620, y: 390, scale: 0.8, alpha: 0.5 }, "#FFD9C8");
  birds(b, [400, 270, 190, 70], "#6A3478");
  hills(b, 590, 30, ["#E58A9A", "#FFC79A"]);
  hills(b, 643, 28, ["#B0609A", "#F0A09A"]);
  hills(b, 702, 20, ["#74408E", "#B0609A"]);
  floor(b, 740, ["#C9705E", "#5E2C54", "#1A0F34"]);
  b.glow(360, 750, 300, LAMPLIGHT, 0.45);
  fern(b, { x: -10, y: 190, rotate: 2, scale: 1.25 }, TIMBER);
  fern(b, { x: 740, y: 130, rotate: -2.2, scale: 1.1 }, TIMBER);
  sitter(b, { x: 135, y: 746, scale: 0.68 }, CAST.cal, "#FFC845");
  sitter(b, { x: 585, y: 746, scale: 0.68 }, CAST.ada, "#F0558C");
  sitter(b, { x: 360, y: 770, scale: 1.45 }, CAST.bea, "#6F5BEA");
  singingBowl(b, { x: 120, y: 850 });
  singingBowl(b, { x: 580, y: 856, scale: 0.8 });
};
