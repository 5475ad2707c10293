import { type ReactNode, useState } from "react";

import { type ProposalDraft, ProposeSheet } from "@/components/proposals/ProposeSheet";
import { createRevert, type RevertOriginal } from "@/services/oversight";

export interface RevertDraft {
  original: RevertOriginal;
  draft: ProposalDraft;
}

/** Render `revertSheet` outside any list, so that it keeps its input when a refetch removes the row. */
export function useRevertSheet(): { openRevertSheet: (revert: RevertDraft) => void; revertSheet: ReactNode } {
  const [revert, setRevert] = useState<RevertDraft | null>(null);
  const revertSheet = revert && (
    <ProposeSheet
      draft={revert.draft}
      postRequest={(request) => createRevert(revert.original, request)}
      onClose={() => setRevert(null)}
    />
  );
  return { openRevertSheet: setRevert, revertSheet };
}
