import { useState } from "react";
import { type GestureResponderEvent, I18nManager, StyleSheet, View } from "react-native";
import { LineChart, type lineDataItem } from "react-native-gifted-charts";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/layout";
import { spacing } from "@/constants/theme";
import { typography } from "@/constants/typography";
import { useIsRtl } from "@/hooks/useDisplay";
import { useTheme } from "@/hooks/useTheme";
import { formatDate } from "@/utils/dates";

import { computeAxisStep, type SeriesPoint } from "./trendSeries";

const PLOT_HEIGHT = 132;
// LineChart adds space above the plot, and the lowest axis label extends below it.
const CHART_HEIGHT = PLOT_HEIGHT + 22;
const AXIS_CHARACTER_WIDTH = 7.5;
const EDGE_INSET = spacing.sm;
const SECTION_COUNT = 3;
const MAX_DOTTED_POINT_COUNT = 10;
const DASH_PATTERN = [4, 4];

/** Omits the direction marks in an Arabic label, which have no width. */
const countVisibleCharacters = (text: string): number => text.replace(/\p{Cf}/gu, "").length;

type TrendChartProps = {
  series: SeriesPoint[];
  selectedIndex: number | null;
  onSelect: (index: number) => void;
  formatAxisValue: (value: number) => string;
  label: string;
  /** What a screen reader says for the selected day. */
  valueText: string;
};

/** A touch or a drag selects the nearest day. A screen reader steps through the days. */
export function TrendChart({ series, selectedIndex, onSelect, formatAxisValue, label, valueText }: TrendChartProps) {
  const { colors, tones } = useTheme();
  const isRtl = useIsRtl();
  // LineChart mirrors its line by this setting alone. The axes and the touches must have the line's direction.
  const isMirrored = I18nManager.isRTL;
  const [width, setWidth] = useState(0);
  const lastIndex = series.length - 1;
  const axisStep = computeAxisStep(series, SECTION_COUNT);
  const axisLabels = Array.from({ length: SECTION_COUNT + 1 }, (_, step) => formatAxisValue(step * axisStep));
  const axisWidth = Math.max(...axisLabels.map(countVisibleCharacters)) * AXIS_CHARACTER_WIDTH + spacing.md;
  const plotWidth = width - axisWidth;
  const pointSpacing = (plotWidth - 2 * EDGE_INSET) / lastIndex;
  const hasGaps = series.some(({ value }) => value === null);
  // A day between two gaps has no line, so only its dot shows it.
  const hasDots = hasGaps || series.length <= MAX_DOTTED_POINT_COUNT;
  const lineColor = tones.primary.solid;

  const selectIndex = (index: number) => onSelect(Math.min(Math.max(index, 0), lastIndex));

  function selectTouchedDay({ nativeEvent: { locationX } }: GestureResponderEvent) {
    const distanceFromStart = isMirrored ? width - locationX : locationX;
    selectIndex(Math.round((distanceFromStart - axisWidth - EDGE_INSET) / pointSpacing));
  }

  function buildDataItem({ value, isPartial, hasChange }: SeriesPoint, index: number): lineDataItem {
    const isSelected = index === selectedIndex;
    const isMarked = isSelected || hasChange;
    const color = hasChange ? tones.warning.solid : isPartial ? colors.fieldBorder : lineColor;
    return {
      value: value ?? undefined,
      hideDataPoint: value === null || !(isMarked || isPartial || hasDots),
      dataPointRadius: isMarked ? 5.5 : 3,
      dataPointColor: color,
      showVerticalLine: isMarked,
      verticalLineColor: color,
      verticalLineThickness: 1,
      verticalLineStrokeDashArray: isSelected ? undefined : DASH_PATTERN,
    };
  }

  return (
    <View style={isRtl && !isMirrored && styles.leftToRight}>
      <View
        accessible
        // role="slider" does not set the adjustable trait on iOS, so VoiceOver could not step through the days.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex ?? lastIndex}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(
            selectedIndex === null ? lastIndex : selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedDay}
        onResponderMove={selectTouchedDay}
        style={styles.chart}
      >
        {plotWidth > 0 && (
          <View aria-hidden style={styles.drawing}>
            <LineChart
              // LineChart cannot fill the area under a line that has gaps.
              areaChart={!hasGaps}
              disableScroll
              // axisWidth assumes unscaled labels. The card repeats the values in text that scales.
              allowFontScaling={false}
              data={series.map(buildDataItem)}
              interpolateMissingValues={false}
              width={plotWidth}
              height={PLOT_HEIGHT}
              spacing={pointSpacing}
              initialSpacing={EDGE_INSET}
              endSpacing={0}
              maxValue={axisStep * SECTION_COUNT}
              noOfSections={SECTION_COUNT}
              yAxisLabelTexts={axisLabels}
              yAxisLabelWidth={axisWidth}
              yAxisLabelContainerStyle={styles.axisLabel}
              yAxisTextStyle={[typography.tab, { color: colors.textSecondary }]}
              yAxisThickness={0}
              xAxisColor={colors.border}
              rulesType="solid"
              rulesColor={colors.divider}
              color={series.some(({ value }) => value !== null) ? lineColor : "transparent"}
              thickness={2.5}
              startFillColor={lineColor}
              endFillColor={lineColor}
              startOpacity={0.25}
              endOpacity={0.02}
            />
          </View>
        )}
      </View>
      <Row aria-hidden justify="space-between" style={{ paddingLeft: axisWidth }}>
        {[series[0], series[lastIndex]].map(({ day }) => (
          <AppText key={day} variant="footnote" color="secondary">
            {formatDate(day)}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  leftToRight: { direction: "ltr" },
  chart: { height: CHART_HEIGHT, overflow: "hidden" },
  drawing: { pointerEvents: "none" },
  axisLabel: { justifyContent: "flex-end", paddingRight: spacing.xs },
});
