import type { SceneName } from "../../catalogue/types";
import type { Scene } from "../kit/brush";
import { arcade } from "./arcade";
import { bath } from "./bath";
import { cinema } from "./cinema";
import { cycling } from "./cycling";
import { forest } from "./forest";
import { jazz } from "./jazz";
import { kayak } from "./kayak";
import { market } from "./market";
import { mural } from "./mural";
import { neon } from "./neon";
import { pottery } from "./pottery";
import { rave } from "./rave";
import { stall } from "./stall";
import { stars } from "./stars";
import { supper } from "./supper";
import { swim } from "./swim";
import { tunnel } from "./tunnel";
import { yoga } from "./yoga";

export const SCENES: Record<SceneName, Scene> = {
  arcade,
  bath,
  cinema,
  cycling,
  forest,
  jazz,
  kayak,
  market,
  mural,
  neon,
  pottery,
  rave,
  stall,
  stars,
  supper,
  swim,
  tunnel,
  yoga,
};
