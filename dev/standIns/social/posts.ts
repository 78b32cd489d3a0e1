import type { SceneName } from "../../catalogue/types";
import { stableNumber } from "../../seed/stable";

export interface SamplePost {
  caption: string;
  /** A post without one has a thumbnail whose address has expired. */
  scene?: SceneName;
}

const PINNED: SamplePost = {
  caption:
    "Gongs at sunrise & the whole city to ourselves 🌅\n📍 Miradouro da Senhora do Monte\n#lisbon #slowtravel",
  scene: "yoga",
};

const ORDINARY_POSTS: Record<string, SamplePost> = {
  pin: PINNED,
  phrase: {
    caption: "Spent all Sunday hunting street art at LX Factory and I'm still covered in paint 🎨",
    scene: "mural",
  },
  hashtag: {
    caption: "Six seats, one grill, all the neon you can eat 🏮 #fyp #GoldenGai #tokyofood",
    scene: "neon",
  },
  kayak: {
    caption: "POV: you said yes to the lantern kayak 🛶 📍Praça do Comércio, Lisbon #hiddengems",
    scene: "kayak",
  },
};

const NAMED_POSTS = new Map<string, SamplePost>([
  ...Object.entries(ORDINARY_POSTS),
  ["noplace", { caption: "no thoughts, just techno until sunrise #fyp #rave", scene: "rave" }],
  ["expired", { caption: "Fado through an open window in Alfama. I may never leave." }],
]);

/** The post with that code. Any other code gets an ordinary post, and always the same one. */
export function samplePost(code: string): SamplePost {
  const ordinary = Object.values(ORDINARY_POSTS);
  return NAMED_POSTS.get(code) ?? ordinary[stableNumber(code, ordinary.length)] ?? PINNED;
}
