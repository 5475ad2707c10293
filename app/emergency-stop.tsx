import { EmergencyStopScreen } from "@/components/settings/EmergencyStopScreen";

export default function EmergencyStopRoute() {
  return <EmergencyStopScreen />;
}
