import { useLocalSearchParams } from "expo-router";

import { ResetPasswordScreen } from "@/components/auth/ResetPasswordScreen";

export default function ResetPasswordRoute() {
  return <ResetPasswordScreen initialEmail={useLocalSearchParams<{ email?: string }>().email} />;
}
