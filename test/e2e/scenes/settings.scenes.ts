import { signIn } from "../support/apiSession";
import { confirmDeviceCheck } from "../support/fakes";
import { clickButton } from "../support/forms";
import { delayRequests, failRequests } from "../support/network";
import { defineScene } from "../support/scene";
import { expect, type OpenApp } from "../support/test";

async function openDevices(openApp: OpenApp) {
  await signIn("admin", "iPad Air");
  await signIn("admin", "iPhone 13 mini");
  const page = await openApp("admin", "/devices");
  await page.getByText("iPad Air").waitFor();
  return page;
}

async function openStopConfirmation(openApp: OpenApp) {
  const page = await openApp("admin", "/emergency-stop");
  await page.getByRole("switch").click();
  await page.getByRole("alertdialog").waitFor();
  return page;
}

async function stopWrites() {
  const { api, orgId } = await signIn("admin");
  await api.post(`/orgs/${orgId}/stop`, { writeStopped: true });
}

defineScene("settings", async (openApp) => {
  const page = await openApp("admin", "/settings");
  await page.getByText("Emergency stop").waitFor();
  return page;
});

defineScene("settings-stopped", async (openApp) => {
  await stopWrites();
  const page = await openApp("member", "/settings");
  await page.getByText("Writes stopped by admin").waitFor();
  return page;
});

defineScene("settings-theme", async (openApp) => {
  const page = await openApp("member", "/settings");
  await clickButton(page, "Appearance, Same as phone");
  await expect(page.getByRole("radio", { name: "Dark" })).toBeInViewport({ ratio: 1 });
  return page;
});

defineScene("devices", openDevices);

defineScene("devices-confirmation", async (openApp) => {
  const page = await openDevices(openApp);
  await clickButton(page, "Sign out others");
  await page.getByRole("alertdialog").waitFor();
  return page;
});

defineScene("devices-signed-out", async (openApp) => {
  const page = await openDevices(openApp);
  await clickButton(page, "Sign out others");
  await clickButton(page, "Sign out");
  await page.getByText("Other devices signed out").click({ trial: true });
  return page;
});

defineScene("devices-loading", async (openApp) => {
  const page = await openApp("admin", "/devices", { beforeLoad: (page) => delayRequests(page, "/me/devices") });
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  return page;
});

defineScene("devices-error", async (openApp) => {
  const page = await openApp("admin", "/devices", { beforeLoad: (page) => failRequests(page, "/me/devices") });
  await page.getByRole("button", { name: "Try again" }).waitFor();
  return page;
});

defineScene("emergency-stop", async (openApp) => {
  const page = await openApp("admin", "/emergency-stop");
  await page.getByRole("switch").waitFor();
  return page;
});

defineScene("emergency-stop-confirmation", openStopConfirmation);

defineScene("emergency-stop-on", async (openApp) => {
  const page = await openStopConfirmation(openApp);
  await clickButton(page, "Stop writes");
  await confirmDeviceCheck(page);
  await page.getByRole("alertdialog").waitFor({ state: "hidden" });
  return page;
});

defineScene("emergency-stop-no-permission", async (openApp) => {
  await stopWrites();
  const page = await openApp("member", "/emergency-stop");
  await page.getByText("Only an owner or admin").waitFor();
  return page;
});
