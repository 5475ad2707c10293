import type { Page } from "@playwright/test";

import { getLogin, type Role } from "./apiSession";
import { getEnvironment } from "./environment";
import { clickButton, submitSignInForm } from "./forms";
import type { OpenApp } from "./test";

export const LAPTOP_VIEWPORT = { width: 1366, height: 820 };

/** The credentials that FakeGraphApi accepts for the development agency, by field label. */
export const META_CREDENTIALS = {
  "Business manager ID": "410275583920164",
  "App ID": "900000000000001",
  "App secret": "0123456789abcdef0123456789abcdef",
  "System-user token": "EAAFakeSystemUserToken0001",
};

export const clickLink = (page: Page, name: string | RegExp) => page.getByRole("link", { name }).first().click();

/** Opens the console in a new browser, signed in with role if one is given. */
export async function openConsole(openApp: OpenApp, role?: Role): Promise<Page> {
  const page = await openApp(null, `${getEnvironment().apiUrl}/console`);
  await page.setViewportSize(LAPTOP_VIEWPORT);
  if (role) {
    await submitSignInForm(page, getLogin(role));
    await page.getByRole("heading", { name: "Overview" }).waitFor();
  }
  return page;
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
}

export async function createOrganization(page: Page, name: string): Promise<void> {
  await fillFields(page, { "Organization name": name });
  await clickButton(page, "Create organization");
  await page.getByRole("heading", { name: `Set up ${name}` }).waitFor();
}

export async function invitePeople(page: Page, emails: string, role: string): Promise<void> {
  await clickLink(page, "Members");
  await clickLink(page, "Invite people");
  await fillFields(page, { "Email addresses": emails });
  await page.getByRole("radio", { name: new RegExp(`^${role}`) }).check();
  await clickButton(page, "Send invitations");
}
