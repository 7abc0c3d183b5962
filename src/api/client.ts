import { apiErrorSchema } from '@glosa/core/api-error';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 15_000;

/** The body of a 204. */
export const noContentSchema = z.literal('');

/** `status` is null when no answer came, and `code` is then "offline" or "cancelled". */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function isOffline(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'offline';
}

type ClientOptions = {
  baseUrl: string;
  token?: string | null;
  onUnauthorized?(): void;
  onReachable?(reachable: boolean): void;
};

/** A client keeps its token for life, so one account's queue never leaves under another's name. */
export function createApiClient({ baseUrl, token, onUnauthorized, onReachable }: ClientOptions) {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const http = create({ baseURL: baseUrl, timeout: DEFAULT_TIMEOUT_MS, validateStatus: null });
  http.interceptors.request.use((config) => {
    config.headers.set(headers);
    return config;
  });

  function unreachable(): ApiError {
    onReachable?.(false);
    return new ApiError(null, 'offline', 'The server could not be reached.');
  }

  /** Returns the checked body of a success, and throws an ApiError for any other answer. */
  function readAnswer<T>(schema: z.ZodType<T>, status: number, body: unknown): T {
    const answer = status < 300 ? schema.safeParse(body) : undefined;
    const refusal = answer ? undefined : apiErrorSchema.safeParse(body).data;
    // A Wi-Fi portal or a proxy answered, and not Glosa.
    if (!answer?.success && !refusal) throw unreachable();
    onReachable?.(true);
    if (answer?.success) return answer.data;
    if (status === 401 && token) onUnauthorized?.();
    throw new ApiError(status, refusal?.code ?? '', refusal?.message ?? '');
  }

  async function request<T>(schema: z.ZodType<T>, config: AxiosRequestConfig): Promise<T> {
    const response = await http.request<unknown>(config).catch((error: unknown) => {
      if (isCancel(error)) throw new ApiError(null, 'cancelled', 'The request was cancelled.');
      throw isAxiosError(error) ? unreachable() : error;
    });
    return readAnswer(schema, response.status, response.data);
  }

  // Uploads and images do not go through axios, and need the rest.
  return { request, readAnswer, baseUrl, headers };
}

export type ApiClient = ReturnType<typeof createApiClient>;
