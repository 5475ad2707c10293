import { preventAutoHideAsync } from "expo-splash-screen";

import { AppProviders } from "@/components/app/AppProviders";
import { RootNavigator } from "@/components/app/RootNavigator";

export { RootErrorScreen as ErrorBoundary } from "@/components/app/ErrorScreens";

void preventAutoHideAsync();

export default function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
