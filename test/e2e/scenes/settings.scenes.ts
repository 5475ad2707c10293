import { signIn } from "../support/apiSession";
import { resetServerState } from "../support/environment";
import { confirmDeviceCheck } from "../support/fakes";
import { clickButton } from "../support/forms";
import { stopWrites } from "../support/proposals";
import { defineScene } from "../support/scene";
import { defineScreen } from "../support/screenScenes";
import { expect, type OpenApp } from "../support/test";

async function openDevices(openApp: OpenApp) {
  await resetServerState();
  await signIn("admin", "iPad Air");
  await signIn("admin", "iPhone 13 mini");
  return openApp("admin", "/devices");
}

async function openStopConfirmation(openApp: OpenApp) {
  const page = await openApp("admin", "/emergency-stop");
  await page.getByRole("switch").click();
  await page.getByRole("alertdialog").waitFor();
  return page;
}

defineScreen("settings", {
  openScreen: (openApp) => openApp("admin", "/settings"),
  readyText: "Emergency stop",
  hasStoppedState: true,
});

defineScreen("devices", { openScreen: openDevices, readyText: "iPad Air", dataPath: "/me/devices" });

defineScreen("emergency-stop", {
  openScreen: (openApp) => openApp("admin", "/emergency-stop"),
  readyText: "Stop all writes",
  dataPath: "/orgs",
});

defineScene("settings-language", async (openApp) => {
  const page = await openApp("member", "/settings");
  await page.getByRole("button", { name: /^Language/ }).click();
  await expect(page.getByRole("radio", { name: "Deutsch" })).toBeInViewport();
  return page;
});

defineScene("settings-theme", async (openApp) => {
  const page = await openApp("member", "/settings");
  await clickButton(page, "Appearance, Same as phone");
  await expect(page.getByRole("radio", { name: "Dark" })).toBeInViewport({ ratio: 1 });
  return page;
});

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
