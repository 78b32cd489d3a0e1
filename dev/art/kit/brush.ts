import { Path2D, type SKRSContext2D } from "@napi-rs/canvas";

export const WIDTH = 720;
export const HEIGHT = 1280;
export const TURN = Math.PI * 2;

export type Point = readonly [x: number, y: number];
export type Box = readonly [x: number, y: number, width: number, height: number];
type Paint = SKRSContext2D["fillStyle"];

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Radians, clockwise. */
  rotate?: number;
  flip?: boolean;
  alpha?: number;
}

/** Draws one frame. The feed covers the top and bottom, so the subject sits in y = 320 to 830. */
export type Scene = (b: Brush) => void;

/** A "#rrggbb" colour at the given opacity. */
export function fade(colour: string, opacity: number): string {
  const byte = Math.round(255 * Math.min(1, Math.max(0, opacity)));
  return colour + byte.toString(16).padStart(2, "0");
}

export function polar([x, y]: Point, radius: number, angle: number): Point {
  return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
}

/**
 * Paints one moment of a loop. Scenes see time only through `phase` and `wave`, so a clip has no
 * seam as long as their `cycles` are whole numbers.
 */
export class Brush {
  constructor(
    private readonly ctx: SKRSContext2D,
    private readonly progress: number,
  ) {}

  /** Climbs from 0 to 1, `cycles` times a loop. */
  phase(cycles: number, offset = 0): number {
    const turns = this.progress * cycles + offset;
    return turns - Math.floor(turns);
  }

  /** Swings between -1 and 1, `cycles` times a loop. */
  wave(cycles: number, offset = 0): number {
    return Math.sin(TURN * this.phase(cycles, offset));
  }

  fill(svgPath: string, paint: Paint) {
    this.ctx.fillStyle = paint;
    this.ctx.fill(new Path2D(svgPath));
  }

  stroke(svgPath: string, paint: Paint, width: number) {
    this.ctx.strokeStyle = paint;
    this.ctx.lineWidth = width;
    this.ctx.lineCap = this.ctx.lineJoin = "round";
    this.ctx.stroke(new Path2D(svgPath));
  }

  line(points: Point[], paint: Paint, width: number) {
    this.stroke(`M${points.join(" L")}`, paint, width);
  }

  polygon(points: Point[], paint: Paint) {
    this.fill(`M${points.join(" L")}Z`, paint);
  }

  rect(x: number, y: number, width: number, height: number, paint: Paint, radius = 0) {
    this.ctx.fillStyle = paint;
    this.ctx.beginPath();
    this.ctx.roundRect(x, y, width, height, radius);
    this.ctx.fill();
  }

  ellipse(x: number, y: number, radiusX: number, radiusY: number, paint: Paint) {
    this.fill(oval(x, y, radiusX, radiusY), paint);
  }

  circle(x: number, y: number, radius: number, paint: Paint) {
    this.ellipse(x, y, radius, radius, paint);
  }

  /** A vertical gradient through evenly spaced colours. */
  gradient(top: number, bottom: number, colours: string[]): Paint {
    const gradient = this.ctx.createLinearGradient(0, top, 0, bottom);
    colours.forEach((colour, index) => gradient.addColorStop(index / (colours.length - 1), colour));
    return gradient;
  }

  /** A gradient across the whole width: a sky, a wall or a sea. */
  band(top: number, bottom: number, colours: string[]) {
    this.rect(0, top, WIDTH, bottom - top, this.gradient(top, bottom, colours));
  }

  glow(x: number, y: number, radius: number, colour: string, strength: number) {
    const light = this.ctx.createRadialGradient(x, y, 0, x, y, radius);
    for (const stop of [0, 0.25, 0.5, 0.75, 1]) {
      light.addColorStop(stop, fade(colour, strength * (1 - stop) ** 2));
    }
    this.circle(x, y, radius, light);
  }

  /** A cone of light, which points down until it is rotated. */
  beam(place: Placement, length: number, spread: number, colour: string) {
    this.group(place, () => {
      const light = this.gradient(0, length, [colour, fade(colour, 0)]);
      this.fill(`M-3 0 H3 L${spread} ${length} H${-spread}Z`, light);
    });
  }

  group({ x = 0, y = 0, scale = 1, rotate = 0, flip, alpha = 1 }: Placement, draw: () => void) {
    this.ctx.save();
    this.ctx.translate(x, y);
    this.ctx.rotate(rotate);
    this.ctx.scale(flip ? -scale : scale, scale);
    this.ctx.globalAlpha *= alpha;
    draw();
    this.ctx.restore();
  }

  clip(svgPath: string, draw: () => void) {
    this.group({}, () => {
      this.ctx.clip(new Path2D(svgPath));
      draw();
    });
  }
}

export function oval(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const half = `a${radiusX} ${radiusY} 0 0 0`;
  return `M${x - radiusX} ${y} ${half} ${2 * radiusX} 0 ${half} ${-2 * radiusX} 0Z`;
}

/** A round-topped opening whose curve is centred on (x, y). */
export function arch(x: number, y: number, radius: number, floor: number): string {
  return `M${x - radius} ${floor} V${y} a${radius} ${radius} 0 0 1 ${2 * radius} 0 V${floor}Z`;
}
