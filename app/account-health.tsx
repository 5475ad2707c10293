import { AccountHealthScreen } from "@/components/adAccountHealth/AdAccountHealthScreen";

export default function AccountHealthRoute() {
  return <AccountHealthScreen />;
}
