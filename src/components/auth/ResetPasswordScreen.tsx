import { useState } from "react";

import type { ResetAttempt } from "@/hooks/usePasswordReset";

import { ResetCodeStep } from "./ResetCodeStep";
import { ResetEmailStep } from "./ResetEmailStep";

export function ResetPasswordScreen({ initialEmail = "" }: { initialEmail?: string }) {
  const [email, setEmail] = useState(initialEmail);
  const [attempt, setAttempt] = useState<ResetAttempt | null>(null);

  function storeAttempt(newAttempt: ResetAttempt) {
    setEmail(newAttempt.email);
    setAttempt(newAttempt);
  }

  if (!attempt) return <ResetEmailStep initialEmail={email} onCodeSent={storeAttempt} />;
  return <ResetCodeStep attempt={attempt} onCodeSent={storeAttempt} onBack={() => setAttempt(null)} />;
}
