import type { ProposalRowNote } from "@/components/proposals/ProposalRow";
import { i18n } from "@/locales/i18n";
import { translateErrorCode } from "@/services/apiError";
import type { BatchAction, BatchItem, BatchProgress } from "@/services/batches";
import { formatTime } from "@/utils/dates";
import { formatNumber } from "@/utils/numbers";

const PROGRESS_KEYS = {
  approve: { running: "batches.progress.approving", finished: "batches.progress.approved" },
  apply: { running: "batches.progress.applying", finished: "batches.progress.applied" },
} as const;

/** Counts the finished items while the batch runs, and the successful ones after it. */
export function describeProgress({ action, finishedAt, finishedCount, succeededCount, itemCount }: BatchProgress) {
  return i18n.t(PROGRESS_KEYS[action][finishedAt ? "finished" : "running"], {
    done: formatNumber(finishedAt ? succeededCount : finishedCount),
    total: formatNumber(itemCount),
  });
}

function describeWait({ waitReason, waitUntil }: BatchItem): ProposalRowNote {
  if (waitReason === "campaign_busy") return { tone: "warning", text: i18n.t("batches.item.campaignBusy") };
  if (waitUntil) return { tone: "warning", text: i18n.t("batches.item.quota", { time: formatTime(waitUntil) }) };
  return { tone: "neutral", text: i18n.t("batches.item.pending") };
}

function describeFailure({ proposal: { failureCode, failureMessage } }: BatchItem): string {
  if (failureCode === "outcome_unknown") return i18n.t("proposalDetail.notice.unconfirmed.title");
  if (failureMessage) return i18n.t("batches.item.refusedByMeta", { message: failureMessage });
  return i18n.t("proposals.result.failed");
}

function describeRefusal({ refusalCode }: BatchItem): string {
  if (refusalCode === "interrupted") return i18n.t("batches.item.interrupted");
  if (refusalCode === "batch_timed_out") return i18n.t("batches.item.timedOut");
  // The result outlives the stop, so it does not say that writes are stopped.
  if (refusalCode === "writes_stopped") return i18n.t("batches.item.stopped");
  return translateErrorCode(refusalCode ?? "unknown");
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
      return { tone: "warning", text: describeRefusal(item) };
  }
}
