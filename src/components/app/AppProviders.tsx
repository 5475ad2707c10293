import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { type PropsWithChildren, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { UiProvider } from "@/components/ui/UiProvider";
import { FONT_ASSETS } from "@/constants/fonts";
import { useAppStartup } from "@/hooks/useAppStartup";
import { useLanguageStartup } from "@/hooks/useLanguage";
import { queryClient } from "@/services/queryClient";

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
