import { hasErrorCode } from "@/services/apiError";

export const isPasswordRejected = (error: unknown): boolean => hasErrorCode(error, "password_incorrect");
