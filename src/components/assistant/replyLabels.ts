export const ACTIVITY_KEYS = {
  thinking: "assistant.activity.thinking",
  accounts: "assistant.activity.accounts",
  performance: "assistant.activity.performance",
  campaigns: "assistant.activity.campaigns",
  findings: "assistant.activity.findings",
  proposals: "assistant.activity.proposals",
  impact: "assistant.activity.impact",
  draft: "assistant.activity.draft",
} as const;

export const FAILURE_KEYS = {
  provider_busy: "assistant.failure.providerBusy",
  provider_unavailable: "assistant.failure.providerUnavailable",
  provider_refused: "assistant.failure.providerRefused",
  timed_out: "assistant.failure.timedOut",
  too_long: "assistant.failure.tooLong",
  step_limit: "assistant.failure.stepLimit",
  empty: "assistant.failure.empty",
  interrupted: "assistant.failure.interrupted",
} as const;

export const NOTICE_KEYS = {
  action_unavailable: "assistant.notice.actionUnavailable",
  lookup_refused: "assistant.notice.lookupRefused",
  draft_refused: "assistant.notice.draftRefused",
} as const;
