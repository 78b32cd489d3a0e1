import { defineConfig } from "@playwright/test";
import { urlOf } from "./dev/addresses";
import { launchOptions, PHONE } from "./test/support/chromium";

export default defineConfig({
  testDir: "test/e2e",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // Generous, because a function's first call starts a process for it.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    baseURL: urlOf("app"),
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
