import { AxiosError } from "axios";

import { i18n, type TranslationKey } from "@/locales/i18n";

export type ErrorDetails = Record<string, unknown>;

interface ErrorBody {
  code: string;
  message: string;
  details?: ErrorDetails | null;
}

/** A failed API call. status is null when no response arrived; code is then "timeout" or "network_error". */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;
  readonly details: ErrorDetails;

  constructor({ code, message, details }: ErrorBody, status: number | null) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.details = details ?? {};
  }
}

const GATEWAY_STATUSES = [502, 503, 504];

export function convertAxiosError({ code, message, response }: AxiosError<Partial<ErrorBody> | undefined>): ApiError {
  if (!response)
    return new ApiError({ code: code === AxiosError.ETIMEDOUT ? "timeout" : "network_error", message }, null);

  const { data, status } = response;
  // The server lost its database, possibly after a commit. As without an answer, the outcome is unknown.
  if (data?.code === "service_unavailable") return new ApiError({ code: "network_error", message }, status);
  if (data?.code)
    return new ApiError({ code: data.code, message: data.message ?? message, details: data.details }, status);
  // A body without a code comes from a proxy in front of the server.
  return new ApiError({ code: GATEWAY_STATUSES.includes(status) ? "network_error" : "unknown", message }, status);
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server's answer did not arrive. It may still have executed the request. */
export const isTransportError = (error: unknown): boolean => hasErrorCode(error, "network_error", "timeout");

/** Translates errors.<code>, with details as the interpolation values. An unknown code gives a generic message. */
export function translateErrorCode(code: string, details: ErrorDetails = {}): string {
  const count = typeof details.count === "number" ? details.count : undefined;
  return i18n.t(`errors.${code}` as TranslationKey, {
    defaultValue: i18n.t("errors.unknown"),
    replace: details,
    count,
  });
}

/** Returns the text to show for error. formattedDetails adds values that the caller formats, such as amounts. */
export function getErrorMessage(error: unknown, formattedDetails: ErrorDetails = {}): string {
  if (!(error instanceof ApiError)) return i18n.t("errors.unknown");
  return translateErrorCode(error.code, { ...error.details, ...formattedDetails });
}
