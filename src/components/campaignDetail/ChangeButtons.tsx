import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CHANGE_DEFINITIONS } from "@/components/changes/changeDefinitions";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/layout";
import type { ChangeType } from "@/services/proposals";
import { useIsOffline } from "@/stores/connectivityStore";
import { joinLabels } from "@/utils/text";

type ChangeButtonsProps = {
  changeTypes: ChangeType[];
  /** Set for an object inside a campaign, whose buttons are small and name it. */
  nestedName?: string;
  onPress: (type: ChangeType) => void;
};

export function ChangeButtons({ changeTypes, nestedName, onPress }: ChangeButtonsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <Row isWrapping>
      {changeTypes.map((type) => (
        <Button
          key={type}
          label={t(CHANGE_DEFINITIONS[type].actionLabelKey)}
          accessibilityLabel={joinLabels(t(CHANGE_DEFINITIONS[type].actionLabelKey), nestedName)}
          icon={CHANGE_DEFINITIONS[type].icon}
          size={nestedName ? "small" : "large"}
          variant={!nestedName && type === changeTypes.at(-1) ? "primary" : "secondary"}
          isDisabled={isOffline}
          onPress={() => onPress(type)}
          style={!nestedName && styles.growing}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
