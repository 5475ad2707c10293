import { InboxScreen } from "@/components/notifications/InboxScreen";

export default function NotificationsRoute() {
  return <InboxScreen />;
}
