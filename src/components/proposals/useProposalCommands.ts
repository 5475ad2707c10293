import { useState } from "react";
import { useTranslation } from "react-i18next";

import { describeChange } from "@/components/changes/changeDefinitions";
import { describeNestedTarget } from "@/components/changes/targets";
import { showToast } from "@/components/ui/toast";
import { useDeviceCheck } from "@/components/ui/useDeviceCheck";
import { useDeviceServices } from "@/device/DeviceServices";
import { useProposalCommandMutation } from "@/hooks/useProposals";
import { ApiError, getErrorMessage, isTransportError } from "@/services/apiError";
import type { ProposalAction, ProposalCommand, ProposalDetail, ProposalState } from "@/services/proposals";
import { useCurrentUser } from "@/stores/sessionStore";

import { describeSupersededCommand } from "./CommandFailureNotice";
import { isRejectedBy } from "./proposalStates";

const PROMPT_KEYS = {
  approve: "proposals.prompt.approve",
  reject: "proposals.prompt.reject",
  apply: "proposals.prompt.apply",
  allow_assistant_apply: "assistant.apply.prompt",
} as const;

const APPLY_ACTIONS: ProposalAction[] = ["apply", "allow_assistant_apply"];

const RESULT_TOASTS = {
  waiting: null,
  approved: { tone: "success", titleKey: "proposals.result.approved" },
  rejected: { tone: "success", titleKey: "proposals.result.rejected" },
  withdrawn: { tone: "success", titleKey: "proposals.result.withdrawn" },
  applying: { tone: "info", titleKey: "proposals.result.applying" },
  applied: { tone: "success", titleKey: "proposals.result.applied" },
  failed: { tone: "danger", titleKey: "proposals.result.failed" },
  expired: { tone: "warning", titleKey: "errors.proposal_expired" },
  out_of_date: { tone: "warning", titleKey: "errors.proposal_out_of_date" },
} as const;

const PLAN_RESULT_TOASTS = {
  ...RESULT_TOASTS,
  applying: { tone: "info", titleKey: "plans.progress.title" },
  applied: { tone: "success", titleKey: "plans.created.title" },
} as const;

/** Whether proposal shows the effect of the user's command. Someone else's decision also changes the state. */
function hasTakenEffect({ action }: ProposalCommand, proposal: ProposalDetail, userId: string): boolean {
  const { state, decidedBy } = proposal;
  switch (action) {
    case "approve":
      return decidedBy?.id === userId && state !== "waiting" && state !== "rejected";
    case "reject":
      return isRejectedBy(proposal, userId);
    case "withdraw":
      return state === "withdrawn";
    case "apply":
    case "allow_assistant_apply":
      return state === "applying" || state === "applied" || state === "failed";
  }
}

/** A command that was refused or got no answer. */
interface Attempt {
  command: ProposalCommand;
  /** The proposal's state when the command was sent. */
  state: ProposalState;
  error: unknown;
}

/** Whether attempt needs a notice: the command can be sent again, or its sheet is open with the user's note. */
function isUnresolved({ command, state }: Attempt, proposal: ProposalDetail, userId: string): boolean {
  if (hasTakenEffect(command, proposal, userId)) return false;
  return state === proposal.state || command.action === "reject" || proposal.allowedActions.includes(command.action);
}

interface CommandFailure {
  action: ProposalAction;
  error: unknown;
  /** Set if something else has changed the proposal's state since the command was sent. */
  newState: ProposalState | null;
  isApprovalKept: boolean;
}

function buildFailure({ command: { action }, state, error }: Attempt, proposal: ProposalDetail): CommandFailure {
  const isConflict = error instanceof ApiError && error.status === 409;
  return {
    action,
    error,
    newState: proposal.state === state ? null : proposal.state,
    isApprovalKept: isConflict && APPLY_ACTIONS.includes(action) && proposal.state === "approved",
  };
}

interface ProposalCommands {
  pendingAction: ProposalAction | null;
  failure: CommandFailure | null;
  /** An apply of a pause got no answer, or the server reports that the pause could not be applied. */
  mayStillSpend: boolean;
  /** Runs the device check, then the command. */
  sendCommand: (command: ProposalCommand) => Promise<unknown>;
}

export function useProposalCommands(proposal: ProposalDetail): ProposalCommands {
  const { t } = useTranslation();
  const { playHaptic } = useDeviceServices();
  const userId = useCurrentUser().id;
  const runWithDeviceCheck = useDeviceCheck();
  const mutation = useProposalCommandMutation(proposal.id);
  const [attempt, setAttempt] = useState<Attempt | null>(null);

  function announceResult(state: ProposalState): void {
    const result = (proposal.plan ? PLAN_RESULT_TOASTS : RESULT_TOASTS)[state];
    if (result) showToast({ tone: result.tone, title: t(result.titleKey) });
    playHaptic(result?.tone === "success" ? "success" : "warning");
  }

  async function executeCommand(command: ProposalCommand): Promise<void> {
    setAttempt(null);
    const { proposal: current, error } = await mutation.mutateAsync(command);
    const isRefused = error !== null && !isTransportError(error);
    const isDone =
      current && (error === null ? current.state !== proposal.state : hasTakenEffect(command, current, userId));
    if (isDone && !isRefused) return announceResult(current.state);

    const failedAttempt = { command, state: proposal.state, error };
    if (!current || isUnresolved(failedAttempt, current, userId)) {
      setAttempt(failedAttempt);
      return playHaptic("error");
    }
    showToast({
      tone: "warning",
      title: isRefused ? getErrorMessage(error) : describeSupersededCommand(current.state),
    });
    playHaptic("warning");
  }

  async function sendCommand(command: ProposalCommand): Promise<unknown> {
    if (command.action === "withdraw") return executeCommand(command);

    const change = describeChange(proposal, proposal.account).sentence;
    const prompt = t(PROMPT_KEYS[command.action], {
      change,
      name: (describeNestedTarget(proposal) ?? proposal.campaign).name,
    });
    return runWithDeviceCheck(prompt, () => executeCommand(command));
  }

  const failure = attempt && isUnresolved(attempt, proposal, userId) ? buildFailure(attempt, proposal) : null;
  const isApplyUnanswered = !!failure && APPLY_ACTIONS.includes(failure.action) && isTransportError(failure.error);
  return {
    pendingAction: mutation.isPending ? mutation.variables.action : null,
    failure,
    mayStillSpend: proposal.mayStillSpend || (isApplyUnanswered && proposal.maySpendUntilApplied),
    sendCommand,
  };
}
