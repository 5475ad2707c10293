import { UserScreen } from "@/components/user/UserScreen";

export default function UserRoute() {
  return <UserScreen />;
}
