export type Between = (low: number, high: number) => number;

export function repeat(count: number, draw: (index: number) => void) {
  for (let index = 0; index < count; index++) draw(index);
}

/** Repeats with random numbers that depend only on the seed, so every frame gets the same ones. */
export function scatter(
  seed: number,
  count: number,
  draw: (between: Between, index: number) => void,
) {
  let state = Math.imul(seed, 0x9e3779b9);
  const between: Between = (low, high) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return low + (state / 2 ** 32) * (high - low);
  };
  repeat(count, (index) => draw(between, index));
}

/** The item at `index`, going round the list as often as it takes. */
export function cycle<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** The "#rrggbb" colour that lies `share` of the way from one colour to another. */
export function mix(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map((at) => {
    const read = (colour: string) => parseInt(colour.slice(at, at + 2), 16);
    return Math.round(read(from) + (read(to) - read(from)) * share);
  });
  return `#${Buffer.from(channels).toString("hex")}`;
}
