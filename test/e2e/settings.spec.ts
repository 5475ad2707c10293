import { signIn } from "./support/apiSession";
import { confirmDeviceCheck } from "./support/fakes";
import { clickButton } from "./support/forms";
import { expect, test } from "./support/test";

test("acceptance 11: after Sign out others, the other device gets a 401 on its next call", async ({ openApp }) => {
  const otherPage = await openApp(await signIn("member", "Lost phone"), "/settings", {
    // With an open socket, the device would be signed out before its next call.
    beforeLoad: (page) => page.routeWebSocket(/socket\.io/, () => {}),
  });
  await expect(otherPage.getByText("Member", { exact: true })).toBeVisible();
  const page = await openApp("member", "/devices");
  await expect(page.getByText("Lost phone")).toBeVisible();
  const refusal = otherPage.waitForResponse((response) => response.status() === 401);

  await clickButton(page, "Sign out others");
  await clickButton(page, "Sign out");
  await expect(page.getByText("You aren’t signed in anywhere else.")).toBeVisible();
  await otherPage.goto("/devices");

  await refusal;
  await expect(otherPage).toHaveURL("/sign-in");
});

test("signing out revokes the token", async ({ openApp }) => {
  const session = await signIn("member");
  const page = await openApp(session, "/settings");

  await clickButton(page, "Sign out");
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();

  await expect(page).toHaveURL("/sign-in");
  // The app opens sign-in without waiting for the revocation.
  await expect.poll(async () => (await session.api.get("/me", { validateStatus: null })).status).toBe(401);
});

test("a stop lists the write in flight and shows a banner to a member", async ({ openApp }) => {
  const admin = await openApp("admin", "/emergency-stop");

  await admin.getByRole("switch", { name: "Stop all writes" }).click();
  await clickButton(admin, "Stop writes");
  await confirmDeviceCheck(admin);

  await expect(admin.getByText("1 change was already on its way")).toBeVisible();
  await expect(admin.getByText("Basket Reminders")).toBeVisible();
  const member = await openApp("member");
  await expect(member.getByText("Writes stopped by admin")).toBeVisible();
});

test("an admin lifts a stop that the owner set", async ({ openApp }) => {
  const { api, orgId } = await signIn("owner");
  await api.post(`/orgs/${orgId}/stop`, { writeStopped: true });
  const page = await openApp("admin", "/emergency-stop");

  await page.getByRole("switch", { name: "Stop all writes" }).click();
  await clickButton(page, "Allow writes");
  await confirmDeviceCheck(page);

  await expect(page.getByText("Writes are allowed")).toBeVisible();
  expect((await api.get(`/orgs/${orgId}`)).data.writeStopped).toBe(false);
});

test("the theme sheet closes on a choice, which survives a restart", async ({ openApp }) => {
  const page = await openApp("member", "/settings");

  await clickButton(page, "Appearance, Same as phone");
  await page.getByRole("radio", { name: "Dark" }).click();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeHidden();
  await page.reload();

  await expect(page.getByRole("button", { name: "Appearance, Dark" })).toBeVisible();
});

test("a closed sheet opens again", async ({ openApp }) => {
  const page = await openApp("member", "/settings");
  await clickButton(page, "Appearance, Same as phone");
  await clickButton(page, "Close");
  await expect(page.getByRole("radio", { name: "Dark" })).toBeHidden();

  await clickButton(page, "Appearance, Same as phone");

  await expect(page.getByRole("radio", { name: "Dark" })).toBeInViewport();
});
