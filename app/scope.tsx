import { ScopeScreen } from "@/components/scope/ScopeScreen";

export default function ScopeRoute() {
  return <ScopeScreen />;
}
