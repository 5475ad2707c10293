import { useCurrentOrganization } from "@/hooks/useOrganizations";
import { useProposalCountsQuery } from "@/hooks/useProposals";

/** Counts the open proposals in the tabs where the user has a permission to act, or undefined for none. */
export function useApprovalsBadge(): number | undefined {
  const permissions = useCurrentOrganization()?.perms ?? [];
  const { waiting = 0, toApply = 0 } = useProposalCountsQuery().data ?? {};
  const count = (permissions.includes("approve") ? waiting : 0) + (permissions.includes("apply") ? toApply : 0);
  return count || undefined;
}
