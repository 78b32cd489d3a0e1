import { writeFileSync } from "node:fs";
import path from "node:path";

import { drawIcon, ICONS } from "./mark";

const ASSETS = path.join(__dirname, "../../assets");

for (const [file, icon] of Object.entries(ICONS)) {
  writeFileSync(path.join(ASSETS, file), drawIcon(icon));
}
