import { errorBodySchema } from '@chageun/domain/contracts/errors';
import type { RequestOf, ResponseOf, Route } from '@chageun/domain/contracts/route';
import { create, isAxiosError, type AxiosError } from 'axios';
import { useSession } from '../stores/session';
import { RequestFailure } from './failure';
import { noteServerTime } from './serverClock';
import { expireSession } from './session';

export { RequestFailure } from './failure';
export { serverOffsetMs } from './serverClock';

// Unset in a web build that the API server serves itself.
const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');
const TIMEOUT_MS = 12_000;
const UPLOAD_TIMEOUT_MS = 60_000;

export const http = create({ baseURL: API_URL, transitional: { clarifyTimeoutError: true } });

export interface CallOptions {
  /** The multipart body of an upload. */
  form?: FormData;
  signal?: AbortSignal;
  /** How much of the upload has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  timeoutMs?: number;
}

function bearer(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function failureOf({ code, response }: AxiosError): RequestFailure {
  if (code === 'ERR_CANCELED') return new RequestFailure('cancelled');
  if (!response?.status) return new RequestFailure(code === 'ETIMEDOUT' ? 'timeout' : 'network');
  const body = errorBodySchema.safeParse(response.data).data;
  const retryAfter = Number(response.headers['retry-after']) || null;
  if (body) return new RequestFailure(body.code, response.status, body.fields, retryAfter);
  // A proxy or a Wi-Fi portal answered, so its status says nothing about the request.
  return response.status === 413
    ? new RequestFailure('too_large', 413)
    : new RequestFailure('unavailable', 503);
}

/** Calls a route as its contract says. Throws a RequestFailure. */
export async function call<R extends Route>(
  route: R,
  request: RequestOf<R>,
  { form, signal, onProgress, timeoutMs }: CallOptions = {},
): Promise<ResponseOf<R>> {
  const { params, query, body } = request as {
    params?: Record<string, string>;
    query?: object;
    body?: object;
  };
  const { token } = useSession.getState();
  try {
    const response = await http.request<ResponseOf<R>>({
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? '')),
      params: query,
      data: form ?? body,
      // On a phone, axios would label a form as URL-encoded.
      headers: { ...bearer(token), ...(form && { 'Content-Type': 'multipart/form-data' }) },
      signal,
      timeout: timeoutMs ?? (form ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
      onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
    });
    noteServerTime(String(response.headers.date));
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const failure = failureOf(error);
    if (failure.status === 401 && token) await expireSession(token);
    throw failure;
  }
}

/** An image source for a photo that only its owner may fetch. */
export function authorisedSource(path: string): { uri: string; headers: Record<string, string> } {
  return { uri: API_URL + path, headers: bearer(useSession.getState().token) };
}
