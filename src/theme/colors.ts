/** Every text colour has a contrast of at least 5:1 on the ground, a card and its own tint. */
export const palette = {
  ground: "#FCF7EE",
  card: "#FFFFFF",
  line: "#EAE3D5",
  ink: "#1B1530",
  muted: "#655F78",
  night: "#0F0A28",
  dusk: "#2A1B6B",
  mist: "#DCD7EA",
  highlight: "#FFC845",
  coral: "#FF7A59",
  action: "#5B3DE0",
  "action-tint": "#EFEAFE",
  good: "#0F7548",
  "good-tint": "#E0F6EA",
  caution: "#7A5200",
  "caution-tint": "#FFF2CC",
  bad: "#BE2438",
  "bad-tint": "#FDE9EB",
} as const;

export type PaletteColor = keyof typeof palette;

/** What a badge or notice means, as its text colour and ground. */
export const TONES = {
  neutral: { color: "muted", ground: "bg-line/50" },
  action: { color: "action", ground: "bg-action-tint" },
  good: { color: "good", ground: "bg-good-tint" },
  caution: { color: "caution", ground: "bg-caution-tint" },
  bad: { color: "bad", ground: "bg-bad-tint" },
} as const satisfies Record<string, { color: PaletteColor; ground: string }>;

export type Tone = keyof typeof TONES;

export const gradients = {
  welcome: [palette["action-tint"], palette.ground, palette["caution-tint"]],
  violet: [palette.dusk, palette.action],
  lagoon: ["#7FDCC3", "#17806D"],
  ember: ["#3A1140", "#C42F6B"],
  apricot: [palette.highlight, palette.coral],
  fern: ["#A5D86F", "#2C7A45"],
  orchid: ["#FF9EC0", "#8B3FD1"],
  slate: ["#A9B8E8", "#4C5AA3"],
} as const;
