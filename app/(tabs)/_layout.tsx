import { Tabs } from "expo-router/js-tabs";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";

import { TabBar } from "@/components/ui/TabBar";

export default function TabsLayout() {
  const { t } = useTranslation();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="settings"
        options={{
          title: t("navigation.tabs.settings"),
          tabBarIcon: ({ color, size }) => <Settings color={color} size={size} />,
        }}
      />
    </Tabs>
  );
}
