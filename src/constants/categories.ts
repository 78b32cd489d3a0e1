import type { Category } from "../../domain/catalogue/experience";
import type { gradients } from "../theme";
import type { IconName } from "../types/icon";

export const CATEGORY_LOOKS: Record<
  Category,
  { icon: IconName; gradient: keyof typeof gradients }
> = {
  nocturism: { icon: "moon", gradient: "violet" },
  wellness: { icon: "droplet", gradient: "lagoon" },
  underground: { icon: "disc", gradient: "ember" },
  food: { icon: "coffee", gradient: "apricot" },
  outdoors: { icon: "sunrise", gradient: "fern" },
  arts: { icon: "feather", gradient: "orchid" },
  other: { icon: "compass", gradient: "slate" },
};
