import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenBannerContext } from "@/components/ui/ScreenBannerContext";

/** A screen with one centred message. It omits the banners, which need providers that may have failed. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScreenBannerContext value={null}>
      <Screen>
        <View style={styles.content}>
          <EmptyState {...props} />
        </View>
      </Screen>
    </ScreenBannerContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, justifyContent: "center" } });
