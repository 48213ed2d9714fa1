import {translateMessage} from '@/i18n';

export interface ApiError {
  /** HTTP status, or null if the API did not answer. */
  status: number | null;
  /** Stable identifier of the refusal, such as `possible_duplicate`. */
  code: string;
  /** Text for the player, in the app's language. */
  message: string;
  details?: Record<string, unknown>;
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function isApiError(error: unknown): error is ApiError {
  return isRecord(error) && 'status' in error && typeof error.code === 'string';
}

export function createNetworkError(): ApiError {
  return {
    status: null,
    code: 'network_error',
    message: translateMessage('requestErrors.unreachable'),
  };
}

/** True if the same request can succeed later: no answer, an expired session, 429 or 5xx. */
export function isTransientError(error: unknown): boolean {
  if (!isApiError(error) || error.status === null) {
    return true;
  }
  return error.status === 401 || error.status === 429 || error.status >= 500;
}

export function getErrorMessage(error: unknown): string {
  return isApiError(error)
    ? error.message
    : translateMessage('requestErrors.unexpected');
}

/** Returns the first message of each field that a validation error names. */
export function getFieldErrors(error: unknown): Record<string, string> {
  const fields = isApiError(error) ? error.details?.fields : undefined;
  if (!isRecord(fields)) {
    return {};
  }
  return Object.fromEntries(
    Object.entries(fields).flatMap(([field, messages]) => {
      const [message] = [messages].flat();
      return typeof message === 'string' ? [[field, message]] : [];
    }),
  );
}
