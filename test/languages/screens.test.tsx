import { screen } from "expo-router/testing-library";
import { readdirSync } from "node:fs";

import en from "@/locales/en.json";
import { i18n, type TranslationKey } from "@/locales/i18n";
import { setSignUpAttempt } from "@/stores/signUpStore";

import { addMessage, buildDraft } from "../fakeServer/resources/assistant";
import { NEW_USER_EMAIL, SIGN_UP_ID } from "../fakeServer/resources/auth";
import { buildBatchItem, putBatch } from "../fakeServer/resources/batches";
import { addFinding } from "../fakeServer/resources/findings";
import { addImpact } from "../fakeServer/resources/impact";
import { addNotification } from "../fakeServer/resources/notifications";
import { addExternalChange } from "../fakeServer/resources/oversight";
import { PLAN } from "../fakeServer/resources/plans";
import { addProposal } from "../fakeServer/resources/proposals";
import { setDeviceLanguages } from "../support/localizationMock";
import { advanceTime, renderApp } from "../support/renderApp";

/** The path that opens each route file with parameters. Any other route file is opened by its name. */
const PATHS_BY_ROUTE: Record<string, string> = {
  "+not-found": "/no-such-route",
  "batches/[id]": "/batches/batch-1",
  "batches/new": "/batches/new?action=approve&ids=proposal-1",
  "campaigns/[id]": "/campaigns/campaign-1",
  "drafts/[id]": "/drafts/draft-1",
  "proposals/[id]": "/proposals/proposal-1",
};
const FAILURE_KEYS: TranslationKey[] = ["common.loadFailed", "common.notFound.title"];
/** A translation key, or a placeholder without a value. */
const UNTRANSLATED_TEXT = new RegExp(`^\u200f?(${Object.keys(en).join("|")})\\.\\w|\\{\\{`);

const routes = readdirSync("app", { recursive: true, encoding: "utf8" })
  .filter((path) => path.endsWith(".tsx") && !/(_layout|^index)\.tsx$/.test(path))
  .map((path) => path.replace(/\.tsx$/, ""));

beforeEach(() => {
  addProposal({ batchAction: "approve" });
  addMessage({ drafts: [buildDraft({ type: "campaign_plan", plan: PLAN })] });
  putBatch("batch-1", "approve", [buildBatchItem("proposal-1")]);
  addExternalChange();
  addFinding();
  addImpact();
  addNotification();
  setSignUpAttempt({ signUpId: SIGN_UP_ID, email: NEW_USER_EMAIL, resendInSeconds: 60 });
});

// Arabic has six plural forms and is right-to-left. Every test runs without the Intl APIs that Hermes lacks.
test.each(routes)("%s renders in Arabic", async (route) => {
  const path = PATHS_BY_ROUTE[route] ?? `/${route.replace(/^\(\w+\)\//, "")}`;
  setDeviceLanguages("ar-EG");

  const { services } = await renderApp(path, { isSignedIn: !route.startsWith("(auth)") });
  await advanceTime(1000);

  expect(screen).toHavePathname(path.split("?")[0]);
  expect(services.reportError).not.toHaveBeenCalled();
  expect(screen.queryAllByText(/\p{Script=Arabic}/u)).not.toEqual([]);
  expect(FAILURE_KEYS.filter((key) => screen.queryByText(i18n.t(key)))).toEqual([]);
  expect(screen.queryAllByText(UNTRANSLATED_TEXT).map(({ children }) => children)).toEqual([]);
  expect(screen.queryAllByLabelText(UNTRANSLATED_TEXT).map(({ props }) => props.accessibilityLabel)).toEqual([]);
});
