import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CHANGE_ICONS } from "@/components/changes/describeChange";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/layout";
import type { ChangeType } from "@/services/proposals";
import { useIsOffline } from "@/stores/connectivityStore";
import { joinLabels } from "@/utils/text";

const LABEL_KEYS = {
  pause: "changes.pause.action",
  resume: "changes.resume.action",
  set_daily_budget: "changes.dailyBudget.action",
} as const;

type ChangeButtonsProps = {
  changeTypes: ChangeType[];
  /** Set for an ad set's buttons, which are small and name it. */
  adSetName?: string;
  onPress: (type: ChangeType) => void;
};

export function ChangeButtons({ changeTypes, adSetName, onPress }: ChangeButtonsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <Row isWrapping>
      {changeTypes.map((type) => (
        <Button
          key={type}
          label={t(LABEL_KEYS[type])}
          accessibilityLabel={joinLabels(t(LABEL_KEYS[type]), adSetName)}
          icon={CHANGE_ICONS[type]}
          size={adSetName ? "small" : "large"}
          variant={!adSetName && type === changeTypes.at(-1) ? "primary" : "secondary"}
          isDisabled={isOffline}
          onPress={() => onPress(type)}
          style={!adSetName && styles.growing}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
