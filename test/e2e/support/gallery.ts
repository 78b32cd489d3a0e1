import { execFile } from "node:child_process";
import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { test } from "@playwright/test";
import { requireProgram } from "../../../dev/runner/prerequisites";
import { getButton } from "./locators";

const FIXED_POINT_ONE = 2 ** 16;
/** Bytes from the type field of an MP4 `tkhd` box (version 0) to its display matrix. */
const MATRIX_OFFSET = 44;

/** Writes `fileName` into the test's output directory and returns its path. */
async function runFfmpeg(flags, fileName) {
  const ffmpeg = requireProgram("ffmpeg", "The upload tests need it.");
  const outputPath = test.info().outputPath(fileName);
  await promisify(execFile)(ffmpeg, ["-y", ...flags.split(" "), outputPath]);
  return outputPath;
}

/** Encodes an H.264 file. The 5 fps frame rate keeps encoding fast. */
export function createVideoFile({ seconds = 30, size = "360x640" } = {}) {
  const source = `testsrc2=size=${size}:rate=5:duration=${seconds}`;
  return runFfmpeg(
    `-f lavfi -i ${source} -pix_fmt yuv420p -preset ultrafast`,
    `${size}-${seconds}.mp4`,
  );
}

export function createImageFile() {
  return runFfmpeg("-f lavfi -i testsrc2=size=600x600 -frames:v 1", "photo.png");
}

/** Landscape frames with a 90° display matrix, which is how phones store portrait video. */
export async function createRotatedVideoFile() {
  const filePath = await createVideoFile({ seconds: 6, size: "640x360" });
  const bytes = await readFile(filePath);
  // Patched directly, because ffmpeg's rotation flag differs between versions.
  const matrixStart = bytes.lastIndexOf("tkhd") + MATRIX_OFFSET;
  for (const [index, value] of [0, 1, 0, -1, 0].entries()) {
    bytes.writeInt32BE(value * FIXED_POINT_ONE, matrixStart + 4 * index);
  }
  await writeFile(filePath, bytes);
  return filePath;
}

export async function pickFile(page, buttonName, file) {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(file);
}
