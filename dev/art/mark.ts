import { createCanvas, Path2D, type SKRSContext2D } from "@napi-rs/canvas";

const VIOLET = "#5B3DE0";
const YELLOW = "#FFC845";
const NIGHT = "#0F0A28";
const CREAM = "#FCF7EE";

/** The mark is designed on a square of this side. */
const GRID = 1024;
const PIN_TILT = 0.22;

interface Icon {
  size: number;
  /** Corner radius of the violet ground; without one the ground is transparent. */
  groundRadius?: number;
  zoom: number;
  trail: boolean;
}

export const ICONS: Record<string, Icon> = {
  "icon.png": { size: 1024, groundRadius: 0, zoom: 1, trail: true },
  // Android may mask everything outside the central 61%.
  "adaptive-icon.png": { size: 1024, zoom: 0.62, trail: true },
  "splash-icon.png": { size: 512, groundRadius: 230, zoom: 1, trail: true },
  "favicon.png": { size: 48, groundRadius: 230, zoom: 1.35, trail: false },
};

function drawTrail(ctx: SKRSContext2D) {
  ctx.strokeStyle = CREAM;
  ctx.lineWidth = 44;
  ctx.lineCap = "round";
  ctx.setLineDash([0.01, 72]);
  ctx.stroke(
    new Path2D(
      "M470 818 C390 880 220 870 200 770 C185 690 290 660 268 585 C255 540 205 520 150 535",
    ),
  );
  ctx.setLineDash([]);
}

function drawPin(ctx: SKRSContext2D) {
  const rounded = (outline: string, colour: string) => {
    const path = new Path2D(outline);
    ctx.fillStyle = ctx.strokeStyle = colour;
    ctx.fill(path);
    ctx.stroke(path);
  };
  ctx.rotate(PIN_TILT);
  ctx.lineJoin = "round";
  ctx.lineWidth = 48;
  rounded("M0 340 C-70 270 -210 150 -210 0 A210 210 0 0 1 210 0 C210 150 70 270 0 340Z", YELLOW);
  ctx.rotate(-PIN_TILT);
  rounded("M-50 -86 L96 0 L-50 86Z", NIGHT);
}

/** A tilted map pin that is also a play button, at the end of a wandering trail. */
export function drawIcon({ size, groundRadius, zoom, trail }: Icon): Buffer {
  const canvas = createCanvas(size, size);
  const ctx = canvas.getContext("2d");
  ctx.scale(size / GRID, size / GRID);
  if (groundRadius !== undefined) {
    ctx.fillStyle = VIOLET;
    ctx.roundRect(0, 0, GRID, GRID, groundRadius);
    ctx.fill();
  }
  const inset = (GRID * (1 - zoom)) / 2;
  ctx.transform(zoom, 0, 0, zoom, inset, inset);
  if (trail) drawTrail(ctx);
  ctx.translate(trail ? 590 : 512, trail ? 396 : 452);
  drawPin(ctx);
  return canvas.toBuffer("image/png");
}
