import account from "./account.json";
import accountHealth from "./accountHealth.json";
import assistant from "./assistant.json";
import auth from "./auth.json";
import batch from "./batch.json";
import campaigns from "./campaigns.json";
import common from "./common.json";
import errors from "./errors.json";
import findings from "./findings.json";
import formats from "./formats.json";
import impact from "./impact.json";
import navigation from "./navigation.json";
import notifications from "./notifications.json";
import oversight from "./oversight.json";
import plans from "./plans.json";
import proposals from "./proposals.json";
import scope from "./scope.json";
import settings from "./settings.json";
import today from "./today.json";

export const en = {
  account,
  accountHealth,
  assistant,
  auth,
  batch,
  campaigns,
  common,
  errors,
  findings,
  formats,
  impact,
  navigation,
  notifications,
  oversight,
  plans,
  proposals,
  scope,
  settings,
  today,
};
