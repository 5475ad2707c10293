import { Tabs } from "expo-router/js-tabs";
import ChartSpline from "lucide-react-native/icons/chart-spline";
import Megaphone from "lucide-react-native/icons/megaphone";
import Settings from "lucide-react-native/icons/settings";
import Sparkles from "lucide-react-native/icons/sparkles";
import Stamp from "lucide-react-native/icons/stamp";
import { useTranslation } from "react-i18next";

import { TabBar } from "@/components/ui/TabBar";
import { useApprovalsBadge } from "@/hooks/useProposals";

export default function TabsLayout() {
  const { t } = useTranslation();
  const approvalsBadge = useApprovalsBadge();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="today"
        options={{
          title: t("navigation.tabs.today"),
          tabBarIcon: ({ color, size }) => <ChartSpline color={color} size={size} />,
        }}
      />
      <Tabs.Screen
        name="approvals"
        options={{
          title: t("navigation.tabs.approvals"),
          tabBarIcon: ({ color, size }) => <Stamp color={color} size={size} />,
          tabBarBadge: approvalsBadge,
        }}
      />
      <Tabs.Screen
        name="assistant"
        options={{
          title: t("navigation.tabs.assistant"),
          tabBarIcon: ({ color, size }) => <Sparkles color={color} size={size} />,
        }}
      />
      <Tabs.Screen
        name="campaigns"
        options={{
          title: t("navigation.tabs.campaigns"),
          tabBarIcon: ({ color, size }) => <Megaphone color={color} size={size} />,
        }}
      />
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
