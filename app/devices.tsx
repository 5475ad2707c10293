import { DevicesScreen } from "@/components/devices/DevicesScreen";

export default function DevicesRoute() {
  return <DevicesScreen />;
}
