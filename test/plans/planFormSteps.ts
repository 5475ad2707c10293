import { fireEvent, screen } from "expo-router/testing-library";

import type { PlanRequest } from "@/services/plans";

import { fakeServer } from "../fakeServer/fakeServer";
import { adAccountsState } from "../fakeServer/resources/adAccounts";
import { buildPlanFields, PLAN } from "../fakeServer/resources/plans";
import { addProposal } from "../fakeServer/resources/proposals";
import { FakeApiError } from "../fakeServer/route";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

export const EU_PLAN = { ...PLAN, countries: ["AT"], dsaBeneficiary: "First client", dsaPayor: "First payer" };

export const getSentBodies = () => fakeServer.getRequests("post", "/proposals").map(({ body }) => body as PlanRequest);
export const submitForm = () => pressButton("Send for approval");

export async function selectOption(role: "radio" | "checkbox", name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(10);
}

export async function toggleCountry(name: string) {
  await pressButton(/^Countries/);
  await selectOption("checkbox", name);
  await pressButton("Done");
}

export function refusePlan(...issues: { field: string; code: string }[]) {
  fakeServer.failRoute("post", "/proposals", new FakeApiError(422, "plan_invalid", { issues }));
}

export async function openEmptyForm() {
  const app = await renderApp("/campaigns");
  await pressButton("New campaign");
  await pressButton(/^Ad account/);
  await selectOption("radio", new RegExp(adAccountsState.accounts[0].name));
  return app;
}

export async function openFilledForm(plan = PLAN) {
  addProposal(buildPlanFields(plan));
  const app = await renderApp("/proposals/proposal-1");
  await pressButton("Copy to a new plan");
  await screen.findByRole("button", { name: "Facebook Page, Brand page" });
  return app;
}
