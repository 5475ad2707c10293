import { Redirect } from "expo-router";

import { VerifyCodeScreen } from "@/components/auth/VerifyCodeScreen";
import { useSignUpStore } from "@/stores/signUpStore";

export default function VerifyRoute() {
  const attempt = useSignUpStore((state) => state.attempt);
  return attempt ? <VerifyCodeScreen attempt={attempt} /> : <Redirect href="/sign-in" />;
}
