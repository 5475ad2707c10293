import { useCurrentOrganization } from "@/hooks/useOrganizations";

export const useCanPropose = (): boolean => useCurrentOrganization()?.perms.includes("propose") ?? false;
