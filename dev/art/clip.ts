import { createCanvas } from "@napi-rs/canvas";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { pipeline } from "node:stream/promises";

import { Brush, HEIGHT, type Scene, WIDTH } from "./kit/brush";

const FRAME_RATE = 30;
const FRAMES = 6 * FRAME_RATE;
const POSTER_QUALITY = 82;

const FFMPEG_OPTIONS = [
  `-y -loglevel error -f rawvideo -pix_fmt rgba -s ${WIDTH}x${HEIGHT} -r ${FRAME_RATE} -i -`,
  // Stating the colour space keeps the colours still when the video takes over from its poster.
  "-vf scale=out_color_matrix=bt709,format=yuv420p",
  "-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1",
  "-c:v libx264 -preset slow -tune animation -level 4.0 -crf 26 -aq-mode 3 -movflags +faststart",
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

/** Writes the loop to `<stem>.mp4` and its first frame to `<stem>.jpg`. */
export async function writeClip(scene: Scene, stem: string) {
  await writeFile(`${stem}.jpg`, drawFrame(scene, 0).toBuffer("image/jpeg", POSTER_QUALITY));
  const ffmpeg = spawn("ffmpeg", [...FFMPEG_OPTIONS, `${stem}.mp4`], {
    stdio: ["pipe", "inherit", "inherit"],
  });
  const [[exitCode]] = await Promise.all([
    once(ffmpeg, "close"),
    pipeline(rawFrames(scene), ffmpeg.stdin),
  ]);
  if (exitCode !== 0) throw new Error(`ffmpeg could not encode ${stem}.mp4`);
}
