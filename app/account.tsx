import { AccountScreen } from "@/components/user/UserScreen";

export default function AccountRoute() {
  return <AccountScreen />;
}
