import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

/** Fails on anything that axe rates serious or critical on the page as it stands. */
export async function expectAccessible(page) {
  // Preloading fetches every video for rules that are about sound.
  const { violations } = await new AxeBuilder({ page }).options({ preload: false }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(serious, "accessibility problems").toEqual([]);
}
