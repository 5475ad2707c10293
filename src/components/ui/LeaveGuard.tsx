import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";

import { DiscardDialog } from "./ConfirmationDialog";

type LeaveGuardProps = {
  hasUnsavedInput: boolean;
  /** Keeps the screen open, so that the outcome of the request is seen. */
  isSubmitting: boolean;
};

/** Asks before the back button, a back gesture or a link removes a screen with unsaved input. */
export function LeaveGuard({ hasUnsavedInput, isSubmitting }: LeaveGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput || isSubmitting, ({ data }) => {
    if (!isSubmitting) setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return <DiscardDialog onConfirm={() => navigation.dispatch(blockedAction)} onCancel={() => setBlockedAction(null)} />;
}
