import CircleAlert from "lucide-react-native/icons/circle-alert";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAccessibility";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./layout";

/** The line under a field: its `error` if there is one, otherwise its `hint`. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  const { tones } = useTheme();
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <Row gap="xs" align="flex-start" role={error ? "alert" : undefined}>
      {!!error && (
        <View style={styles.icon}>
          <Icon icon={CircleAlert} size={14} color={tones.danger.icon} />
        </View>
      )}
      <AppText variant="caption" color={error ? "danger" : "secondary"} style={styles.text}>
        {error || hint}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 2 }, text: { flexShrink: 1 } });
