import { DevicesScreen } from "@/components/settings/DevicesScreen";

export default function DevicesRoute() {
  return <DevicesScreen />;
}
