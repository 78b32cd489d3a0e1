import { arch, type Brush, fade, type Point, type Scene, WIDTH } from "../kit/brush";
import { CAST } from "../kit/cast";
import { motes, WHITE_HOT } from "../kit/lights";
import { fern, pottedPlant } from "../kit/nature";
import { person } from "../kit/person";
import { bricks, floor, shadow } from "../kit/town";
import { cycle, mix, repeat, scatter } from "../kit/variety";

const GLAZES = ["#1E8A8A", "#FCF0DC", "#27509A", "#E8A72E", "#C2503C"];
const WOOD = "#7A4030";

interface Profile {
  height: number;
  belly: number;
  /** How far the wall swells and narrows, as a share of the belly. */
  curve: number;
}

const radiusAt = ({ belly, curve }: Profile, up: number) =>
  belly * (1 + curve * Math.sin(up * 6.2 - 0.5));

function vessel(b: Brush, profile: Profile, colour: string) {
  const wall = (side: number) =>
    Array.from({ length: 25 }, (_, i): Point => [
      side * radiusAt(profile, i / 24),
      (-profile.height * i) / 24,
    ]);
  const lip = radiusAt(profile, 1);
  b.polygon([...wall(-1), ...wall(1).reverse()], colour);
  b.polygon([...wall(0.5), ...wall(1).reverse()], fade("#3A1420", 0.16));
  b.ellipse(0, -profile.height, lip + 2, lip * 0.26, mix(colour, "#FFFFFF", 0.2));
  b.ellipse(0, -profile.height, lip * 0.78, lip * 0.16, mix(colour, "#3A1420", 0.55));
}

function studio(b: Brush) {
  b.band(0, 790, ["#8A4A48", "#E8A878", "#F2C596"]);
  bricks(b, [0, 0, WIDTH, 790], "#FCE0BC");
  const window = arch(160, 320, 90, 500);
  b.fill(window, b.gradient(230, 500, ["#7CCBE8", "#FFF4D2"]));
  b.clip(window, () => fern(b, { x: 90, y: 540 }, "#5EAE7A"));
  b.stroke(`${window} M160 230 V500 M70 350 H250 M56 504 H264`, "#FFF6EC", 10);
  for (const y of [310, 440]) {
    scatter(y, 5, (between, i) => {
      const profile = { height: between(42, 92), belly: between(18, 25), curve: between(0.1, 0.4) };
      b.group({ x: 392 + i * 64, y }, () => vessel(b, profile, cycle(GLAZES, i + (y % 3))));
    });
    b.stroke(`M352 ${y + 5} H700 M390 ${y + 5} v22 M650 ${y + 5} v22`, WOOD, 11);
  }
  floor(b, 790, ["#B8643E", "#5A2C38", "#1A0F2C"]);
  b.fill(
    "M226 256 L760 800 L400 920 L66 508Z",
    b.gradient(260, 900, [fade(WHITE_HOT, 0.5), fade(WHITE_HOT, 0)]),
  );
  pottedPlant(b, { x: 640, y: 806, scale: 0.95 }, "#2E7A5A", "#27509A");
}

function wheel(b: Brush, clay: Profile) {
  b.fill("M-46 20 H46 L60 92 H-60Z", "#1C5A66");
  b.fill("M-88 4 H88 Q84 42 0 42 T-88 4Z", "#1E8A8A");
  b.ellipse(0, 4, 88, 17, "#14505A");
  b.ellipse(0, 0, 70, 12, "#CFC4C0");
  repeat(5, (i) => b.ellipse(60 * b.wave(6, i / 5), 9 * b.wave(6, i / 5 + 0.25), 6, 2, "#A8542E"));
  vessel(b, clay, "#C9683A");
  repeat(8, (i) => {
    const up = (i + 0.7) / 9;
    const spin = b.phase(6, i * 0.38);
    const x = (radiusAt(clay, up) - 13) * -Math.cos(Math.PI * spin);
    b.stroke(
      `M${x - 10} ${-clay.height * up} q10 3 20 0`,
      fade("#FFD0A0", Math.sin(Math.PI * spin)),
      2,
    );
  });
}

export const pottery: Scene = (b) => {
  studio(b);
  shadow(b, 340, 842, 230);
  const clay = {
    height: 108 + 18 * b.wave(1),
    belly: 38 - 3 * b.wave(1),
    curve: 0.27 + 0.12 * b.wave(1, 0.25),
  };
  const up = 0.55 + 0.2 * b.wave(2);
  b.group({ x: 225, y: 700, scale: 1.5 }, () => {
    b.stroke("M-34 24 H26 M-24 26 L-34 90 M16 26 L24 90", WOOD, 11);
    person(
      b,
      { ...CAST.dev, hairdo: "bun", top: "#6F5BEA" },
      {
        view: "side",
        lean: 0.26 + 0.03 * b.wave(1, 0.5),
        nod: 0.12,
        hands: [
          [130 - radiusAt(clay, up), -clay.height * up],
          [116, -clay.height],
        ],
        feet: [
          [50, 80],
          [72, 78],
        ],
        holding: () => b.group({ x: 134 }, () => wheel(b, clay)),
      },
    );
  });
  motes(b, [120, 330, 380, 300], 18, WHITE_HOT);
};
