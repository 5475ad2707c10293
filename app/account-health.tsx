import { AdAccountHealthScreen } from "@/components/adAccountHealth/AdAccountHealthScreen";

export default function AdAccountHealthRoute() {
  return <AdAccountHealthScreen />;
}
