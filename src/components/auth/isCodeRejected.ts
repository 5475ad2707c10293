import { hasErrorCode } from "@/services/apiError";

/** After any other failure the entered code may be right, so it stays for a retry. */
export const isCodeRejected = (error: unknown): boolean =>
  hasErrorCode(error, "code_incorrect", "code_expired", "code_attempts_exceeded");
