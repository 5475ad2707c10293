/** Renders the app's icons and splash images from mark.svg: `npx tsx assets/source/render.mts`. */
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { chromium } from "@playwright/test";

const BRAND_GRADIENT = "linear-gradient(135deg, #4f46e5, #7c3aed)";

/** markScale is the mark's share of the image. Android masks an adaptive icon to its central 61%. */
const IMAGES = [
  { name: "icon", size: 1024, markScale: 0.74, background: BRAND_GRADIENT, color: "#ffffff" },
  { name: "adaptive-icon", size: 1024, markScale: 0.52, background: "none", color: "#ffffff" },
  { name: "notification-icon", size: 96, markScale: 1.15, background: "none", color: "#ffffff" },
  { name: "splash-light", size: 512, markScale: 1, background: "none", color: "#4f46e5" },
  { name: "splash-dark", size: 512, markScale: 1, background: "none", color: "#818cf8" },
];

const mark = readFileSync(join(import.meta.dirname, "mark.svg"), "utf8");
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? "/usr/bin/chromium" });

for (const { name, size, markScale, background, color } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      body { margin: 0; height: 100vh; overflow: hidden; background: ${background}; color: ${color}; }
      svg { position: fixed; top: 50%; left: 50%; width: ${size * markScale}px; translate: -50% -50%; }
    </style>${mark}`);
  await page.screenshot({ path: join(import.meta.dirname, "..", `${name}.png`), omitBackground: true });
}
await browser.close();
