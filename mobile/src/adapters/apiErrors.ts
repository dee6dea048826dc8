import type { ApiError, Schemas } from "../api/types";

export const NETWORK_ERROR: ApiError = { status: 0, code: "network", details: {} };

/** Builds the error of an HTTP response or socket acknowledgement. A proxy's has no JSON body. */
export function createApiError(status: number, body: unknown): ApiError {
  const error = (body as Partial<Schemas["ErrorResponse"]> | null)?.error;
  return { status, code: error?.code ?? "unknown", details: error?.details ?? {} };
}

export function isRetryable({ status }: ApiError): boolean {
  return status === 0 || status === 408 || status === 429 || status >= 500;
}
