import { defineConfig } from "@playwright/test";
import { execSync } from "node:child_process";

function findChromium(): string {
  try {
    // The headless shell opens a browser context in less than half the time of the full browser.
    const lookupCommand = "command -v chromium-headless-shell || command -v chromium";
    return process.env.CHROMIUM_PATH ?? execSync(lookupCommand, { encoding: "utf8" }).trim();
  } catch {
    throw new Error("chromium is not on PATH: install it, or set CHROMIUM_PATH");
  }
}

export default defineConfig({
  globalSetup: "./support/globalSetup.ts",
  outputDir: "../../test-results",
  // The tests share one server, whose state is restored before each of them.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-quic"] },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "*.scenes.ts", use: { deviceScaleFactor: 2, screenshot: "off" } },
  ],
});
