import type { Page } from "@playwright/test";

import { FAILING_SYNCS_SQL } from "../support/adAccounts";
import type { Role } from "../support/apiSession";
import {
  clickLink,
  createOrganization,
  fillFields,
  invitePeople,
  LAPTOP_VIEWPORT,
  META_CREDENTIALS,
  openConsole,
} from "../support/console";
import { runSql } from "../support/database";
import { enableDeviceConfirmation } from "../support/deviceConfirmation";
import { getEnvironment } from "../support/environment";
import { clickButton, fillSignUpForm, submitSignInForm } from "../support/forms";
import { capturePage, sceneTest } from "../support/scene";

const VIEWPORTS = { laptop: LAPTOP_VIEWPORT, phone: { width: 390, height: 844 } };
const MAX_CAPTURE_HEIGHT = 1800;

type Step = string | RegExp | ((page: Page) => Promise<unknown>);

/** Declares a scene in each viewport and theme. A text or pattern in steps is the name of a link to follow. */
function defineConsoleScene(name: string, role: Role | undefined, ...steps: Step[]): void {
  sceneTest(`console-${name}`, async ({ openApp }) => {
    const page = await openConsole(openApp, role);
    for (const step of steps) {
      await (typeof step === "function" ? step(page) : clickLink(page, step));
      await page.waitForLoadState();
    }
    await page.mouse.move(0, 0);
    for (const [device, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      const pageHeight = await page.evaluate(() => document.documentElement.scrollHeight);
      await page.setViewportSize({ width: viewport.width, height: Math.min(pageHeight, MAX_CAPTURE_HEIGHT) });
      await page.evaluate(() => window.scrollTo(0, 0));
      for (const colorScheme of ["light", "dark"] as const) {
        await page.emulateMedia({ colorScheme });
        await capturePage(page, `${name}-${device}-${colorScheme}`, "console");
      }
    }
  });
}

const pressButton = (name: string) => (page: Page) => clickButton(page, name);
const fillForm = (valuesByLabel: Record<string, string>) => (page: Page) => fillFields(page, valuesByLabel);
const updateDatabase = (sql: string) => async () => runSql(getEnvironment().databaseName, sql);
const openSwitcher = (page: Page) => page.getByLabel("Switch organization").click();

const NEW_ORGANIZATION: Step[] = [
  updateDatabase("UPDATE device_sessions SET confirmed_at = now()"),
  openSwitcher,
  "Create or join",
  (page) => createOrganization(page, "Northbeam Studio"),
];

defineConsoleScene("sign-in", undefined);
defineConsoleScene("sign-in-refused", undefined, (page) =>
  submitSignInForm(page, { email: "owner@example.com", password: "wrong password" }),
);
defineConsoleScene("sign-up-invalid", undefined, "Create an account", pressButton("Create account"));
defineConsoleScene("verify", undefined, "Create an account", fillSignUpForm, pressButton("Create account"));
defineConsoleScene(
  "reset-password",
  undefined,
  "Forgot password?",
  fillForm({ Email: "owner@example.com" }),
  pressButton("Send code"),
);
const UNCONFIRMED: Step[] = [async () => enableDeviceConfirmation(), "Settings"];
defineConsoleScene("confirm-browser-banner", "owner", ...UNCONFIRMED);
defineConsoleScene("confirm-browser-refused", "owner", ...UNCONFIRMED, pressButton("Save name"));
defineConsoleScene("confirm-browser-code", "owner", ...UNCONFIRMED, "confirm this browser", pressButton("Send code"));
defineConsoleScene("new-organization", "owner", openSwitcher, "Create or join");
defineConsoleScene("checklist", "owner", ...NEW_ORGANIZATION);
defineConsoleScene("overview", "owner");
defineConsoleScene("overview-member", "member", openSwitcher);
defineConsoleScene("connections-empty", "owner", ...NEW_ORGANIZATION, "Connections");
defineConsoleScene(
  "connections-expiring",
  "owner",
  updateDatabase("UPDATE business_managers SET token_expires_at = now() + interval '5 days'"),
  "Connections",
);
defineConsoleScene(
  "connect-refused",
  "owner",
  "Connections",
  "Connect a business manager",
  fillForm({ ...META_CREDENTIALS, "System-user token": "EAARevokedToken" }),
  pressButton("Check and connect"),
);
defineConsoleScene(
  "connection-importing",
  "owner",
  updateDatabase("UPDATE ad_accounts SET last_synced_at = NULL WHERE name > 'K'"),
  "Connections",
  /\d+ ad accounts/,
);
defineConsoleScene(
  "connection-failing",
  "owner",
  updateDatabase(FAILING_SYNCS_SQL),
  updateDatabase("UPDATE ad_accounts SET account_status = 'unsettled' WHERE name > 'T'"),
  "Connections",
  /\d+ ad accounts/,
);
defineConsoleScene(
  "connection-check",
  "owner",
  "Connections",
  /\d+ ad accounts/,
  pressButton("Check connection"),
  (page) => page.getByText(/^Checked .* Access tier/).waitFor({ timeout: 75_000 }),
);
defineConsoleScene("members", "admin", (page) =>
  invitePeople(page, "noor.haddad@example.com, Sam Lee <sam.lee@example.com>", "Approver"),
);
defineConsoleScene("invite-invalid", "admin", (page) =>
  invitePeople(page, "noor@example.com, sam.example.com", "Member"),
);
defineConsoleScene("member", "owner", "Members", "member@example.com", (page) =>
  page.getByRole("radio", { name: "Selected accounts" }).check(),
);
defineConsoleScene("member-removal", "owner", "Members", "member@example.com", pressButton("Remove member"));
defineConsoleScene(
  "member-stale",
  "owner",
  "Members",
  "member@example.com",
  updateDatabase(
    "UPDATE memberships SET account_ids = ARRAY(SELECT id FROM ad_accounts ORDER BY name LIMIT 2) WHERE role = 'member'",
  ),
  (page) => page.getByRole("radio", { name: /^Approver/ }).check(),
  pressButton("Save changes"),
);
defineConsoleScene(
  "member-demotion",
  "admin",
  (page) => invitePeople(page, "noor.haddad@example.com, sam.lee@example.com", "Approver"),
  "admin@example.com",
  (page) => page.getByRole("radio", { name: /^Approver/ }).check(),
);
defineConsoleScene("alert-rules", "owner", "Alert rules");
defineConsoleScene(
  "alert-rule-preview",
  "owner",
  "Alert rules",
  "New rule",
  (page) => page.getByLabel("Metric").selectOption("Return on ad spend"),
  (page) => page.getByLabel("Condition").selectOption("Is below"),
  fillForm({ Name: "Weak return", Value: "2" }),
  pressButton("Preview"),
);
defineConsoleScene("audit-log", "owner", "Audit log");
defineConsoleScene(
  "audit-log-members",
  "owner",
  "Your account",
  fillForm({ "Full name": "Nadia Okafor-Reyes" }),
  pressButton("Save name"),
  "Audit log",
  (page) => page.getByLabel("Event").selectOption("Members and invitations"),
  pressButton("Filter"),
);
defineConsoleScene("audit-log-empty", "owner", "Audit log", fillForm({ To: "2020-01-01" }), pressButton("Filter"));
defineConsoleScene("settings", "owner", "Settings");
defineConsoleScene("delete-organization", "owner", "Settings", "Delete");
defineConsoleScene("account", "owner", "Your account");
defineConsoleScene("not-found", "owner", (page) => page.goto(`${page.url()}/unknown`));
defineConsoleScene("budgets", "owner", "Monthly budgets");
defineConsoleScene("budget-edit", "owner", "Monthly budgets", "Edit Lumeva Skincare");
defineConsoleScene("reports", "owner", "Change reports");
defineConsoleScene("report", "owner", "Change reports", /Möbelwerk Lindau/);
defineConsoleScene("report-not-monitored", "owner", "Change reports", /Möbelwerk Lindau/, async (page) => {
  await page.getByLabel("Month", { exact: true }).selectOption({ index: 3 });
  await page.waitForURL(/month=/);
});
defineConsoleScene("report-print", "owner", "Change reports", /Möbelwerk Lindau/, (page) =>
  page.emulateMedia({ media: "print" }),
);
