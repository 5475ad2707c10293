import type { CDPSession, Page } from "@playwright/test";

interface Display {
  viewport: { width: number; height: number };
  /** The heights of the status bar and the home indicator. */
  insets: { top: number; bottom: number };
}

export interface Variant {
  /** The directory under screenshots/. */
  name: string;
  display: Display;
  colorScheme: "light" | "dark";
  language: string;
}

const DEFAULT_DISPLAY: Display = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_DISPLAY: Display = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const TALL_DISPLAY: Display = { ...DEFAULT_DISPLAY, viewport: { width: 390, height: 2000 } };

export const DEFAULT_VARIANT: Variant = {
  name: "default",
  display: DEFAULT_DISPLAY,
  colorScheme: "light",
  language: "en",
};

/** The additional variants of a screen's main state. "tall" shows what is otherwise reached by scrolling. */
export const MAIN_STATE_VARIANTS: Variant[] = [
  { ...DEFAULT_VARIANT, name: "dark", colorScheme: "dark" },
  { ...DEFAULT_VARIANT, name: "tall", display: TALL_DISPLAY },
  { ...DEFAULT_VARIANT, name: "small", display: SMALL_DISPLAY },
  { ...DEFAULT_VARIANT, name: "small-de", display: SMALL_DISPLAY, language: "de" },
  ...["de", "ja", "ar"].map((language) => ({ ...DEFAULT_VARIANT, name: language, language })),
];

// An override belongs to the DevTools session that set it.
const devToolsSessions = new WeakMap<Page, CDPSession>();

async function setSafeArea(page: Page, { insets }: Display): Promise<void> {
  const session = devToolsSessions.get(page) ?? (await page.context().newCDPSession(page));
  devToolsSessions.set(page, session);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

/** Call before the app loads. */
export async function prepareDevice(page: Page): Promise<void> {
  await setSafeArea(page, DEFAULT_DISPLAY);
  // Chromium drops a media query's change event if a render reads the query first, so applyVariant repeats it.
  await page.addInitScript(() => {
    const matchMedia = window.matchMedia.bind(window);
    window.matchMedia = (media) => {
      const query = matchMedia(media);
      const repeatChange = () => query.dispatchEvent(new MediaQueryListEvent("change", { matches: query.matches }));
      if (media.includes("prefers-color-scheme")) window.addEventListener("colorschemechange", repeatChange);
      return query;
    };
  });
}

/** Changes the device's settings under the running app, which follows them without a reload. */
export async function applyVariant(page: Page, { display, colorScheme, language }: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await setSafeArea(page, display);
  await page.setViewportSize(display.viewport);
  await page.evaluate((languageTag) => {
    Object.defineProperty(navigator, "languages", { value: [languageTag], configurable: true });
    window.dispatchEvent(new Event("languagechange"));
    window.dispatchEvent(new Event("colorschemechange"));
  }, language);
  await page.locator(`#root [lang="${language}"]`).first().waitFor();
}
