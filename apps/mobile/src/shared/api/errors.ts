import { isAxiosError } from 'axios';
import { z } from 'zod';

import { i18n } from '@/shared/i18n';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).nullish(),
});

/** A failed request. `message` is translated and can be shown to the user. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: string,
    message: string,
    /** Null when no response arrived. */
    readonly status: number | null,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }

  /** Whether the server refused the request. Otherwise it may have been carried out. */
  get isRefusal(): boolean {
    return this.status !== null && this.status < 500 && this.code !== 'unexpected';
  }

  getNumberDetail(name: string): number | undefined {
    const value = this.details[name];
    return typeof value === 'number' ? value : undefined;
  }

  getStringDetail(name: string): string | undefined {
    const value = this.details[name];
    return typeof value === 'string' ? value : undefined;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('unexpected', i18n.t('errors.unexpected'), null);
  if (!error.response) return new ApiError('network', i18n.t('errors.network'), null);

  const { status, data } = error.response;
  const body = errorBodySchema.safeParse(data).data;
  if (!body) return new ApiError('unexpected', i18n.t('errors.unexpected'), status);
  return new ApiError(body.code, body.message, status, body.details ?? {});
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The text to show for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return toApiError(error).message;
}
