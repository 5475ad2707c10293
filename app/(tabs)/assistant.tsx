import { AssistantScreen } from "@/components/assistant/AssistantScreen";

export default function AssistantRoute() {
  return <AssistantScreen />;
}
