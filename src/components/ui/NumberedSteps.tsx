import { View } from "react-native";

import { radii } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { formatNumber } from "@/utils/numbers";

import { AppText } from "./AppText";
import { Column, Row } from "./layout";

export function NumberedSteps({ steps }: { steps: string[] }) {
  const styles = useStyles();
  return (
    <Column role="list" gap="md">
      {steps.map((step, index) => (
        <Row key={step} role="listitem" gap="md" align="flex-start">
          <View style={styles.number}>
            <AppText variant="captionStrong" color="primary">
              {formatNumber(index + 1)}
            </AppText>
          </View>
          <AppText selectable style={styles.text}>
            {step}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: tones.primary.iconFill,
  },
  text: { flex: 1, paddingTop: 3 },
}));
