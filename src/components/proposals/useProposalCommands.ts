import { useState } from "react";
import { useTranslation } from "react-i18next";

import { describeChange } from "@/components/changes/changeDefinitions";
import { describeNestedTarget } from "@/components/changes/targets";
import { showToast } from "@/components/ui/toast";
import { useDeviceCheck } from "@/components/ui/useDeviceCheck";
import { useDeviceServices } from "@/device/DeviceServices";
import { useProposalCommandMutation } from "@/hooks/useProposals";
import { getErrorMessage, isTransportError } from "@/services/apiError";
import type { ProposalAction, ProposalCommand, ProposalDetail, ProposalState } from "@/services/proposals";

const PROMPT_KEYS = {
  approve: "proposals.prompt.approve",
  reject: "proposals.prompt.reject",
  apply: "proposals.prompt.apply",
  allow_assistant_apply: "assistant.apply.prompt",
} as const;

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

/** A command that left the proposal in state, as far as the app knows. */
interface CommandFailure {
  action: ProposalAction;
  state: ProposalState;
  error: unknown;
}

interface ProposalCommands {
  pendingAction: ProposalAction | null;
  failure: CommandFailure | null;
  /** Runs the device check, then the command. Resolves to whether the proposal's state changed. */
  sendCommand: (command: ProposalCommand) => Promise<boolean>;
}

export function useProposalCommands(proposal: ProposalDetail): ProposalCommands {
  const { t } = useTranslation();
  const { playHaptic } = useDeviceServices();
  const runWithDeviceCheck = useDeviceCheck();
  const mutation = useProposalCommandMutation(proposal.id);
  const [failure, setFailure] = useState<CommandFailure | null>(null);

  function announceResult(state: ProposalState, error: unknown): void {
    const isRefused = error !== null && !isTransportError(error);
    const result = (proposal.plan ? PLAN_RESULT_TOASTS : RESULT_TOASTS)[state];
    if (isRefused) showToast({ tone: "warning", title: getErrorMessage(error) });
    else if (result) showToast({ tone: result.tone, title: t(result.titleKey) });
    playHaptic(!isRefused && result?.tone === "success" ? "success" : "warning");
  }

  async function executeCommand(command: ProposalCommand): Promise<boolean> {
    setFailure(null);
    const { proposal: current, error } = await mutation.mutateAsync(command);
    if (current && current.state !== proposal.state) {
      announceResult(current.state, error);
      return true;
    }
    setFailure({ action: command.action, state: proposal.state, error });
    playHaptic("error");
    return false;
  }

  async function sendCommand(command: ProposalCommand): Promise<boolean> {
    if (command.action === "withdraw") return executeCommand(command);

    const change = describeChange(proposal, proposal.account).sentence;
    const prompt = t(PROMPT_KEYS[command.action], {
      change,
      name: (describeNestedTarget(proposal) ?? proposal.campaign).name,
    });
    let hasStateChanged = false;
    await runWithDeviceCheck(prompt, async () => (hasStateChanged = await executeCommand(command)));
    return hasStateChanged;
  }

  return {
    pendingAction: mutation.isPending ? mutation.variables.action : null,
    failure: failure?.state === proposal.state ? failure : null,
    sendCommand,
  };
}
