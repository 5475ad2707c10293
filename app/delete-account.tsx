import { DeleteAccountScreen } from "@/components/account/DeleteAccountScreen";

export default function DeleteAccountRoute() {
  return <DeleteAccountScreen />;
}
