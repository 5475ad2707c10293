import { StyleSheet } from "react-native";

import { radii, spacing, type Tone } from "@/constants/theme";

import { AppText } from "./AppText";
import { Card } from "./Card";
import type { IconComponent } from "./Icon";
import { Column } from "./layout";
import { Skeleton } from "./Skeleton";
import { TintedIcon } from "./TintedIcon";

type IntroductionCardProps = { icon: IconComponent; tone?: Tone; title: string; message: string };

/** States the situation at the top of a detail screen that has no hero card. */
export function IntroductionCard({ icon, tone, title, message }: IntroductionCardProps) {
  return (
    <Card style={styles.card}>
      <TintedIcon icon={icon} tone={tone} size={64} shape="circle" />
      <Column gap="xs">
        <AppText variant="figure" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="callout" color="secondary" isCentered>
          {message}
        </AppText>
      </Column>
    </Card>
  );
}

export function IntroductionCardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width={64} height={64} radius="pill" />
      <Skeleton width="55%" height={22} />
      <Skeleton width="80%" height={14} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: "center", padding: spacing.xl, borderRadius: radii.hero } });
