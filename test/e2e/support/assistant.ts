import type { Page } from "@playwright/test";
import { join } from "node:path";

import type { Role } from "./apiSession";
import { signIn } from "./apiSession";
import { clickButton, getField } from "./forms";
import { ROOT_DIRECTORY } from "./paths";
import type { OpenApp } from "./test";

export const REPLY_TIMEOUT = { timeout: 30_000 };

/** Opens the assistant as a user who has already given consent. */
export async function openChat(openApp: OpenApp, role: Role): Promise<Page> {
  const session = await signIn(role);
  const { providerName } = (await session.api.get("/assistant")).data;
  await session.api.put("/assistant/consent", { providerName });
  return openApp(session, "/assistant");
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getField(page, "Message").fill(text);
  await clickButton(page, "Send message");
}

export async function attachPhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, "Attach a photo");
  await (await fileChooser).setFiles(join(ROOT_DIRECTORY, "assets/icon.png"));
  await page.getByRole("button", { name: "Remove photo" }).waitFor();
}

export const waitForDraft = (page: Page) =>
  page.getByRole("button", { name: /^(Send for approval|Review and send)$/ }).waitFor(REPLY_TIMEOUT);
