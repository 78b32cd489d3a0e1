import { createCanvas } from "@napi-rs/canvas";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";

import type { SceneName } from "../catalogue/types";
import { Brush, HEIGHT, type Scene, WIDTH } from "./kit/brush";
import { SCENES } from "./scenes";

const FRAME_RATE = 30;
const FRAMES = 6 * FRAME_RATE;
const POSTER_QUALITY = 82;

/** x264's rate factor. Scenes with more motion get a coarser one, to stay near 400 kB. */
const CRF = 21;
const BUSY_CRF: Partial<Record<SceneName, number>> = {
  cycling: 28,
  rave: 28,
  tunnel: 26,
  swim: 25,
  kayak: 24,
  neon: 24,
};

const FFMPEG_OPTIONS = [
  `-y -loglevel error -f rawvideo -pix_fmt rgba -s ${WIDTH}x${HEIGHT} -r ${FRAME_RATE} -i -`,
  // Stating the colour space keeps the colours still when the video takes over from its poster.
  "-vf scale=out_color_matrix=bt709,format=yuv420p",
  "-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1",
  "-c:v libx264 -preset slow -tune animation -level 4.0 -aq-mode 3 -movflags +faststart",
].flatMap((options) => options.split(" "));

const canvas = createCanvas(WIDTH, HEIGHT);

function drawFrame(scene: Scene, frame: number) {
  const ctx = canvas.getContext("2d");
  ctx.reset();
  scene(new Brush(ctx, frame / FRAMES));
  return canvas;
}

function* rawFrames(scene: Scene) {
  for (let frame = 0; frame < FRAMES; frame++) yield Buffer.from(drawFrame(scene, frame).data());
}

/** Writes the loop to `<name>.mp4` and its first frame to `<name>.jpg`. */
export async function writeClip(name: SceneName, folder: string) {
  const scene = SCENES[name];
  const stem = path.join(folder, name);
  const crf = String(BUSY_CRF[name] ?? CRF);
  await writeFile(`${stem}.jpg`, drawFrame(scene, 0).toBuffer("image/jpeg", POSTER_QUALITY));
  const ffmpeg = spawn("ffmpeg", [...FFMPEG_OPTIONS, "-crf", crf, `${stem}.mp4`], {
    stdio: ["pipe", "inherit", "inherit"],
  });
  const [[exitCode]] = await Promise.all([
    once(ffmpeg, "close"),
    pipeline(rawFrames(scene), ffmpeg.stdin),
  ]);
  if (exitCode !== 0) throw new Error(`ffmpeg could not encode ${stem}.mp4`);
}
