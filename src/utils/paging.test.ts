import { createWheelReader, pagesAround, stepOfDrag } from "./paging";

test("a page keeps its slot for as long as it is drawn", () => {
  for (let index = 1; index < 20; index++) {
    const drawn = pagesAround(index, 100);
    expect(drawn.map(({ page }) => page - index).sort()).toEqual([-1, 0, 1]);
    expect(drawn.map(({ page }) => page % 3)).toEqual(drawn.map(({ slot }) => slot));
  }
});

test("no page is drawn beyond either end", () => {
  expect(pagesAround(0, 1).map(({ page }) => page)).toEqual([0]);
});

test.each([
  ["a short flick up", 30, 0.6, 1],
  ["the hardest fling", 700, 12, 1],
  ["a flick down", -40, -0.8, -1],
  ["a slow, long drag", 300, 0, 1],
  ["a slow, short drag", 60, 0.05, 0],
  ["a long drag, thrown back", 400, -0.9, 0],
])("%s", (_, distance, speed, step) => {
  expect(stepOfDrag(distance, speed, 800)).toBe(step);
});

describe("the wheel", () => {
  const fading = Array.from({ length: 60 }, (_, frame) => Math.ceil(120 * 0.92 ** frame));
  const flick = [2, 9, 30, 70, ...fading];

  function stepsOf(deltas, gap) {
    const read = createWheelReader();
    return deltas.map((delta, index) => read(delta, index * gap)).filter(Boolean);
  }

  test("each tick is one step, however small or large", () => {
    expect(stepsOf([3, 100, 4000, -100], 200)).toEqual([1, 1, 1, -1]);
  });

  test("a trackpad's flick is one step, with all its momentum", () => {
    expect(stepsOf(flick, 16)).toEqual([1]);
  });

  test("a second flick counts before the first has died away", () => {
    expect(stepsOf([...flick.slice(0, 45), ...flick], 16)).toEqual([1, 1]);
  });
});
