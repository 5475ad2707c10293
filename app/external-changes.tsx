import { ExternalChangesScreen } from "@/components/oversight/ExternalChangesScreen";

export default function ExternalChangesRoute() {
  return <ExternalChangesScreen />;
}
