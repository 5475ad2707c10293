import { EmergencyStopScreen } from "@/components/emergencyStop/EmergencyStopScreen";

export default function EmergencyStopRoute() {
  return <EmergencyStopScreen />;
}
