import ArrowRight from "lucide-react-native/icons/arrow-right";

import { AppText, type TextColor } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./layout";

type ValueChangeProps = {
  before: string | null;
  after: string;
  /** The accessible name. */
  sentence: string;
  variant?: "value" | "figure";
  color?: TextColor;
};

export function ValueChange({ before, after, sentence, variant = "figure", color }: ValueChangeProps) {
  return (
    <Row accessible aria-label={sentence} gap="xs" isWrapping>
      {before !== null && (
        <>
          <AppText variant="callout" color="secondary" isTabular>
            {before}
          </AppText>
          <Icon icon={ArrowRight} size={14} isDirectional />
        </>
      )}
      <AppText variant={variant} color={color} isTabular>
        {after}
      </AppText>
    </Row>
  );
}
