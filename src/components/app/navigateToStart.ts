import { router } from "expo-router";

/** Empties the stack and opens the first screen for the current session. */
export function navigateToStart(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace("/");
}
