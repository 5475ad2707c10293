import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { type PropsWithChildren, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { UiProvider } from "@/components/ui/UiProvider";
import { useAppStartup } from "@/hooks/useAppStartup";
import { useLanguageStartup } from "@/hooks/useLanguage";
import { queryClient } from "@/services/queryClient";

/** The argument of `useFonts`. Each weight is its own family, so styles never set `fontWeight`. */
const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

/** Keeps the splash screen until the fonts, the language, the session and the cached queries are loaded. */
export function AppProviders({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isRestored = useAppStartup();
  const isLanguageRestored = useLanguageStartup();
  const isReady = isRestored && isLanguageRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <UiProvider>{children}</UiProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
