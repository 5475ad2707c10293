import { ScrollView, Text, View } from "react-native";
import type { ASTNode, RenderFunction, RenderRules } from "react-native-markdown-display";

import { AppText } from "@/components/ui/AppText";
import { getDirectionMark } from "@/locales/formatting";
import type { Language } from "@/locales/languages";

const getPlainText = (node: ASTNode): string => node.children.map(getPlainText).join("") || node.content;

/** Code keeps its lines, so it scrolls sideways. */
const renderCode: RenderFunction = ({ key, content }, _children, _parents, styles) => (
  <ScrollView key={key} horizontal style={styles.codePanel}>
    <Text selectable style={styles.codeText}>
      {content.trimEnd()}
    </Text>
  </ScrollView>
);

/** Columns are too narrow on a phone, so each cell is a line that starts with its column's heading. */
const renderCell: RenderFunction = (cell, children, [row, , table], styles) => {
  const [headingRow] = table.children[0].children;
  return (
    <View key={cell.key} style={styles.cell}>
      <AppText variant="caption" color="secondary" style={styles.cellHeading}>
        {getPlainText(headingRow.children[row.children.indexOf(cell)])}
      </AppText>
      {children}
    </View>
  );
};

/** Every line takes the direction of language, also one that starts with a Latin name. */
export function buildLayoutRules(language: Language): RenderRules {
  const mark = getDirectionMark(language);
  // A line break starts a new paragraph for the bidirectional algorithm.
  const renderLineBreak: RenderFunction = ({ key }) => <Text key={key}>{`\n${mark}`}</Text>;
  return {
    textgroup: ({ key }, children, _parents, styles) => (
      <Text key={key} style={[styles.textgroup, !!mark && styles.startAligned]}>
        {mark}
        {children}
      </Text>
    ),
    softbreak: renderLineBreak,
    hardbreak: renderLineBreak,
    code_block: renderCode,
    fence: renderCode,
    thead: () => null,
    td: renderCell,
  };
}
