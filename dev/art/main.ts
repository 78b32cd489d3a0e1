// Redraws the icons and every clip, or only the clips named: npm run art -w dev -- kayak jazz
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";

import { SCENE_NAMES } from "../catalogue/types";
import { writeClip } from "./clip";
import { drawIcon, ICONS } from "./mark";

const ASSETS = path.join(__dirname, "../../assets");
const SAMPLES = path.join(__dirname, "../media/samples");

async function main() {
  const named = z.array(z.enum(SCENE_NAMES)).parse(process.argv.slice(2));
  for (const [file, icon] of Object.entries(ICONS)) {
    await writeFile(path.join(ASSETS, file), drawIcon(icon));
  }
  for (const name of named.length > 0 ? named : SCENE_NAMES) {
    await writeClip(name, SAMPLES);
    console.log(`Drew ${name}`);
  }
}

void main();
