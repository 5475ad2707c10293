import { PreferencesScreen } from "@/components/notifications/PreferencesScreen";

export default function NotificationPreferencesRoute() {
  return <PreferencesScreen />;
}
