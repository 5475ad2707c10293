import Check from "lucide-react-native/icons/check";
import Send from "lucide-react-native/icons/send";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/layout";
import type { ProposalAction } from "@/services/proposals";

/** In display order: the main action is last, nearest the thumb. */
const ACTION_BUTTONS = [
  { action: "allow_assistant_apply", labelKey: "assistant.apply.allow", variant: "outline", icon: Sparkles },
  { action: "withdraw", labelKey: "proposalDetail.actions.withdraw", variant: "secondary", icon: undefined },
  { action: "reject", labelKey: "proposalDetail.actions.reject", variant: "dangerOutline", icon: undefined },
  { action: "approve", labelKey: "proposalDetail.actions.approve", variant: "primary", icon: Check },
  { action: "apply", labelKey: "proposalDetail.actions.apply", variant: "primary", icon: Send },
] as const;

type ProposalActionButtonsProps = {
  actions: ProposalAction[];
  pendingAction: ProposalAction | null;
  isDisabled: boolean;
  onPress: (action: ProposalAction) => void;
};

export function ProposalActionButtons({ actions, pendingAction, isDisabled, onPress }: ProposalActionButtonsProps) {
  const { t } = useTranslation();
  return (
    <Row isWrapping>
      {ACTION_BUTTONS.filter(({ action }) => actions.includes(action)).map(({ action, labelKey, variant, icon }) => (
        <Button
          key={action}
          size="large"
          label={t(labelKey)}
          variant={variant}
          icon={icon}
          isLoading={pendingAction === action}
          isDisabled={isDisabled || (pendingAction !== null && pendingAction !== action)}
          onPress={() => onPress(action)}
          style={action === "allow_assistant_apply" ? styles.wideButton : styles.button}
        />
      ))}
    </Row>
  );
}

// Two buttons fit on a line, so a third one gets its own.
const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: "40%" }, wideButton: { width: "100%" } });
