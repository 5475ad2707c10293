import type { ProposalRowNote } from "@/components/proposals/ProposalRow";
import { STATE_APPEARANCES } from "@/components/proposals/proposalStates";
import { i18n, type TranslationKey } from "@/locales/i18n";
import { translateErrorCode } from "@/services/apiError";
import type { BatchAction, BatchItem, BatchProgress } from "@/services/batches";
import { formatTime } from "@/utils/dates";
import { formatNumber } from "@/utils/numbers";

const PROGRESS_KEYS = {
  approve: { running: "batches.progress.approving", finished: "batches.progress.approved" },
  apply: { running: "batches.progress.applying", finished: "batches.progress.applied" },
} as const;

/** The refusals whose text differs from that of errors.<code>, or that have none. */
const REFUSAL_KEYS: Partial<Record<string, TranslationKey>> = {
  interrupted: "batches.item.interrupted",
  batch_timed_out: "batches.item.timedOut",
  edit_too_soon: "proposals.refusal.editTooSoon",
  pause_not_applied: "batches.item.pauseNotApplied",
  // The result outlives the stop, so it does not say that writes are stopped.
  writes_stopped: "batches.item.stopped",
};

const WAIT_KEYS: Record<NonNullable<BatchItem["waitReason"]>, TranslationKey> = {
  quota: "batches.item.quota",
  campaign_busy: "batches.item.campaignBusy",
  edit_interval: "batches.item.editInterval",
  pending_pause: "batches.item.pendingPause",
};

const isSkipped = ({ refusalCode }: BatchItem): boolean => refusalCode === "batch_item_skipped";

export type ItemGroup = "problems" | "open" | "succeeded" | "skipped";

export function getItemGroup(item: BatchItem): ItemGroup {
  if (isSkipped(item)) return "skipped";
  if (item.status === "failed" || item.status === "refused") return "problems";
  return item.status === "succeeded" ? "succeeded" : "open";
}

/** Counts the finished items while the batch runs, and the successful ones after it. Skipped items are not counted. */
export function countProgress({ finishedAt, finishedCount, succeededCount, skippedCount, itemCount }: BatchProgress) {
  const doneCount = finishedAt ? succeededCount : finishedCount - skippedCount;
  const totalCount = itemCount - skippedCount;
  return { doneCount, totalCount, fraction: doneCount / Math.max(totalCount, 1) };
}

export function describeProgress(batch: BatchProgress): string {
  const { doneCount, totalCount } = countProgress(batch);
  return i18n.t(PROGRESS_KEYS[batch.action][batch.finishedAt ? "finished" : "running"], {
    done: formatNumber(doneCount),
    total: formatNumber(totalCount),
  });
}

function describeWait({ waitReason, waitUntil }: BatchItem): ProposalRowNote {
  if (!waitReason) return { tone: "neutral", text: i18n.t("batches.item.pending") };
  return { tone: "warning", text: i18n.t(WAIT_KEYS[waitReason], { time: waitUntil && formatTime(waitUntil) }) };
}

function describeFailure({ proposal: { failureCode, failureMessage } }: BatchItem): string {
  if (failureCode === "outcome_unknown") return i18n.t("proposalDetail.notice.unconfirmed.title");
  if (failureMessage) return i18n.t("batches.item.refusedByMeta", { message: failureMessage });
  return i18n.t("proposals.result.failed");
}

function describeRefusal(item: BatchItem): ProposalRowNote {
  if (isSkipped(item)) {
    const state = i18n.t(STATE_APPEARANCES[item.proposal.state].labelKey);
    return { tone: "neutral", text: i18n.t("batches.item.skipped", { state }) };
  }
  const code = item.refusalCode ?? "unknown";
  const key = REFUSAL_KEYS[code];
  return { tone: "warning", text: key ? i18n.t(key) : translateErrorCode(code) };
}

export function describeItem(item: BatchItem, action: BatchAction): ProposalRowNote {
  const { t } = i18n;
  switch (item.status) {
    case "pending":
      return describeWait(item);
    case "running":
      return { tone: "primary", text: t("batches.item.running") };
    case "unconfirmed":
      return { tone: "info", text: t("proposals.waitingFor.metaConfirmation") };
    case "succeeded":
      return {
        tone: "success",
        text: action === "apply" ? t("proposals.state.applied") : t("proposals.state.approved"),
      };
    case "failed":
      return { tone: "danger", text: describeFailure(item) };
    case "refused":
      return describeRefusal(item);
  }
}
