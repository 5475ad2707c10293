import { AccountHealthScreen } from "@/components/accountHealth/AccountHealthScreen";

export default function AccountHealthRoute() {
  return <AccountHealthScreen />;
}
