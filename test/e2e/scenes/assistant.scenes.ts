import type { Page } from "@playwright/test";

import type { Schemas } from "../../../src/types/schemas";
import { signIn } from "../support/apiSession";
import { attachPhoto, openChat, REPLY_TIMEOUT, sendMessage, waitForDraft } from "../support/assistant";
import { clickButton, getField } from "../support/forms";
import { stubRequests } from "../support/network";
import { CAMPAIGN_NAME } from "../support/proposals";
import { defineScene } from "../support/scene";
import { defineScreen } from "../support/screenScenes";
import type { OpenApp } from "../support/test";

/** Opens a chat of these messages, oldest first, for states that the demo model does not produce. */
function openStubbedChat(openApp: OpenApp, messages: Partial<Schemas["ChatMessage"]>[]): Promise<Page> {
  const defaults = { role: "assistant", text: "", state: "complete", revision: 1, notices: [], drafts: [] };
  const items = messages.map((message, index) => ({ id: `message-${index}`, ...defaults, ...message })).reverse();
  return openApp("member", "/assistant", {
    beforeLoad: (page) => stubRequests(page, "/assistant/messages", { items, nextCursor: null }),
  });
}

async function openBudgetDraft(openApp: OpenApp): Promise<Page> {
  const page = await openChat(openApp, "applier");
  await sendMessage(page, `Raise the budget of ${CAMPAIGN_NAME} by 20%`);
  await waitForDraft(page);
  return page;
}

async function openPlanDraft(openApp: OpenApp): Promise<Page> {
  const page = await openChat(openApp, "member");
  await attachPhoto(page);
  await sendMessage(page, "Plan a campaign for Alder & Pine Outdoor");
  await waitForDraft(page);
  await page.getByText(/United States/).waitFor();
  return page;
}

async function openApprovedDraft(openApp: OpenApp): Promise<Page> {
  const page = await openBudgetDraft(openApp);
  const response = page.waitForResponse((response) => response.url().endsWith("/send") && response.status() === 201);
  await clickButton(page, "Send for approval");
  await (await signIn("approver")).api.post(`/proposals/${(await (await response).json()).id}/approve`);
  await page.getByRole("button", { name: "Allow assistant to apply" }).waitFor();
  return page;
}

defineScreen("assistant", {
  openScreen: (openApp) => openApp("member", "/assistant"),
  readyText: "What would you like to know?",
  dataPath: "/assistant/messages",
});

defineScene("assistant-consent", async (openApp) => {
  const page = await openApp("member", "/assistant");
  await clickButton(page, "How did the last 7 days go?");
  await page.getByRole("button", { name: "Not now" }).click({ trial: true });
  return page;
});

defineScene("assistant-answers", async (openApp) => {
  const page = await openChat(openApp, "member");
  await clickButton(page, "How did the last 7 days go?");
  await page.getByText(/Click-through rate: [\d.]+%/).waitFor(REPLY_TIMEOUT);
  await sendMessage(page, "Which campaigns need attention?");
  await page.getByRole("link").first().waitFor(REPLY_TIMEOUT);
  await page.getByRole("button", { name: "Send message" }).waitFor(REPLY_TIMEOUT);
  return page;
});

defineScene("assistant-draft", openBudgetDraft, { isMain: true });

defineScene("assistant-draft-approved", openApprovedDraft);

defineScene("assistant-proposal-detail", async (openApp) => {
  const page = await openApprovedDraft(openApp);
  await clickButton(page, "View proposal");
  await page.getByRole("button", { name: "Apply", exact: true }).waitFor();
  return page;
});

defineScene("assistant-plan", openPlanDraft);

defineScene("assistant-plan-form", async (openApp) => {
  const page = await openPlanDraft(openApp);
  await clickButton(page, "Review and send");
  await page.getByText("Identity and tracking").waitFor();
  return page;
});

defineScene("assistant-looking-up", async (openApp) => {
  const page = await openStubbedChat(openApp, [
    { role: "user", text: "Which campaigns need attention?" },
    { state: "streaming", activity: "findings" },
  ]);
  await attachPhoto(page);
  await getField(page, "Message").fill("Plan a campaign with this");
  return page;
});

defineScene("assistant-refusal-and-failure", async (openApp) => {
  const page = await openStubbedChat(openApp, [
    { role: "user", text: "Approve everything that is waiting" },
    { text: "I can’t approve proposals. You can decide on them in Approvals.", notices: ["action_unavailable"] },
    { role: "user", text: "Then compare my three best campaigns" },
    { state: "failed", failure: "provider_busy" },
  ]);
  await page.getByRole("button", { name: "Try again" }).waitFor();
  return page;
});

defineScene("assistant-table-and-code", async (openApp) => {
  const table =
    "|Campaign|Spend|Purchases|\n|-|-|-|\n|Down Jackets Prospecting|$12,480.00|214|\n|Rain Shells|$980.50|9|";
  const link = "https://shop.example.com/jackets?utm_source=facebook&utm_campaign=down_jackets_prospecting";
  const page = await openStubbedChat(openApp, [
    { role: "user", text: "Compare them, and write a tracking link" },
    { text: `${table}\n\n~~~\n${link}\n~~~` },
  ]);
  await page.getByText("Rain Shells").waitFor();
  return page;
});

defineScene("assistant-options", async (openApp) => {
  const page = await openBudgetDraft(openApp);
  await clickButton(page, "Assistant options");
  await page.getByRole("button", { name: /^Stop sharing data/ }).click({ trial: true });
  return page;
});

defineScene("assistant-not-set-up", async (openApp) => {
  const page = await openApp("member", "/assistant", {
    beforeLoad: (page) => stubRequests(page, "/assistant", { providerName: null, hasConsent: false }),
  });
  await page.getByText("The assistant isn’t set up").waitFor();
  return page;
});
