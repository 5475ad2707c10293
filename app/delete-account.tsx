import { DeleteUserScreen } from "@/components/user/DeleteUserScreen";

export default function DeleteUserRoute() {
  return <DeleteUserScreen />;
}
