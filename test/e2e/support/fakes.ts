import { expect, type Page } from "@playwright/test";

import { createHttpClient } from "./apiSession";
import { getEnvironment } from "./environment";

interface Mail {
  recipient: string;
  subject: string;
  body: string;
}

const createControlClient = () => createHttpClient(`${getEnvironment().graphApiUrl}/control`);

/** Controls FakeGraphApi. See server/tests/fakes/graph_api for the fields of edits and faults. */
export const graphApi = {
  async getWrites(): Promise<Record<string, unknown>[]> {
    return (await createControlClient().get("/writes")).data;
  },
  /** Changes a campaign or ad set as a person would in Ads Manager. */
  async editObject(collection: "campaigns" | "adsets", externalId: string, fields: object): Promise<void> {
    await createControlClient().post(`/${collection}/${externalId}`, fields);
  },
  async addFault(fault: object): Promise<void> {
    await createControlClient().post("/faults", fault);
  },
};

/** Waits for a mail to recipient whose subject matches, and returns the latest. */
export async function waitForMail(recipient: string, subjectPattern = /./): Promise<Mail> {
  async function listMail(): Promise<Mail[]> {
    const { data } = await createHttpClient(getEnvironment().apiUrl).get<Mail[]>("/dev/mail");
    return data.filter((mail) => mail.recipient === recipient && subjectPattern.test(mail.subject));
  }
  await expect.poll(listMail).not.toHaveLength(0);
  return (await listMail()).slice(-1)[0];
}

/** Returns the latest code that was mailed to recipient. A notice about a sign-in can be newer. */
export async function waitForCode(recipient: string): Promise<string> {
  const codePattern = /\b\d{6}\b/;
  return (await waitForMail(recipient, codePattern)).subject.match(codePattern)?.[0] ?? "";
}

const pressPromptButton = (page: Page, name: string) =>
  page.getByTestId("device-check-prompt").getByRole("button", { name }).click();

export const confirmDeviceCheck = (page: Page) => pressPromptButton(page, "Confirm");
export const cancelDeviceCheck = (page: Page) => pressPromptButton(page, "Cancel");
