import type { Error as ErrorBody } from '@quintet/contracts';
import axios, { isAxiosError, isCancel, type AxiosInstance } from 'axios';
import { ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;

interface HttpClientOptions {
  serverUrl: string;
  headers?: Record<string, string>;
  onUnauthorized?: () => void;
}

function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorBody> | null>(error))
    return new ApiError('internal', String(error));
  if (!error.response) return new ApiError('network', error.message);
  // A reverse proxy answers without an error code while the server is down.
  const body = error.response.data;
  return new ApiError(body?.code ?? 'unavailable', body?.message ?? error.message);
}

/** Every failed request, except a cancelled one, rejects with an `ApiError`. */
export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: options.serverUrl,
    headers: options.headers,
    timeout: REQUEST_TIMEOUT_MS,
  });
  client.interceptors.response.use(null, (error: unknown) => {
    if (isCancel(error)) throw error;
    const apiError = toApiError(error);
    if (apiError.code === 'unauthorized') options.onUnauthorized?.();
    throw apiError;
  });
  return client;
}
