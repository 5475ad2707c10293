import { DeleteAccountScreen } from "@/components/user/DeleteUserScreen";

export default function DeleteAccountRoute() {
  return <DeleteAccountScreen />;
}
