import { router } from "expo-router";

import { navigateBack } from "@/components/ui/BackButton";
import { selectOrganization, useSessionStore } from "@/stores/sessionStore";

/** Leaves the scope picker for the screen that opened it, or for the first tab after sign-in. */
export function enterOrganization(orgId: string): void {
  const isFirstChoice = useSessionStore.getState().orgId === null;
  selectOrganization(orgId);
  if (isFirstChoice) router.replace("/");
  else navigateBack();
}
