import ArrowRight from "lucide-react-native/icons/arrow-right";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/layout";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { joinLabels } from "@/utils/text";

import type { ChangeDescription } from "./definitionTypes";

/** A change's before and after values in one panel, for cards and sheets. */
export function ChangeSummary({ change }: { change: ChangeDescription }) {
  const styles = useStyles();
  return (
    <Row accessible aria-label={joinLabels(change.sentence, change.difference?.percent)} gap="md" style={styles.panel}>
      <TintedIcon icon={change.icon} tone={change.tone} size={36} />
      <Column gap="xxs" isFlexible>
        <Row align="flex-start">
          <AppText variant="footnoteStrong" color="secondary" style={styles.title}>
            {change.title}
          </AppText>
          {change.difference && (
            <AppText variant="footnoteStrong" color="primary" isTabular>
              {change.difference.percent}
            </AppText>
          )}
        </Row>
        <Row gap="xs" isWrapping>
          {change.before !== null && (
            <>
              <AppText variant="bodyStrong" color="secondary">
                {change.before}
              </AppText>
              <Icon icon={ArrowRight} size={16} isDirectional />
            </>
          )}
          <AppText variant="figure">{change.after}</AppText>
        </Row>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { flex: 1 },
  panel: {
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
}));
