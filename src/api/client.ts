import { type AxiosRequestConfig, type AxiosResponse, create as createAxios } from 'axios';
import type { ZodType } from 'zod';

import type { Device } from '@/device/types';

import { ApiError, createReplyError } from './apiError';

const DEFAULT_TIMEOUT_MS = 30_000;
/** Four parallel photos of 400 kB take about three minutes on a 2G connection. */
export const LARGE_TRANSFER_TIMEOUT_MS = 240_000;

export type ApiAdapter = AxiosRequestConfig['adapter'];

interface ApiRequest {
  method?: 'GET' | 'POST' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  /** An object is sent as JSON, a `FormData` as multipart. */
  body?: object;
  /** Passed per request, so that work begun under one account cannot continue as another. */
  token?: string;
  timeoutMs?: number;
}

/** Every method rejects with an `ApiError`. */
export interface ApiClient {
  requestJson<Reply>(request: ApiRequest, replySchema: ZodType<Reply>): Promise<Reply>;
  /** Requires a Content-Type that starts with `contentType`. */
  requestBytes(request: ApiRequest, contentType: string): Promise<Uint8Array>;
  /** Requires status 204. */
  requestNoContent(request: ApiRequest): Promise<void>;
}

interface ApiClientOptions {
  baseUrl: string;
  device: Pick<Device, 'clock'>;
  adapter?: ApiAdapter;
}

export function createApiClient({ baseUrl, device, adapter }: ApiClientOptions): ApiClient {
  const http = createAxios({ baseURL: baseUrl, adapter, validateStatus: null });

  async function sendRequest(
    request: ApiRequest,
    responseType: 'text' | 'arraybuffer',
  ): Promise<AxiosResponse> {
    const { method = 'GET', path, query, body, token, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    // Android reports axios's own timeout as ERR_NETWORK, the same as having no connection.
    const controller = new AbortController();
    const cancelTimer = device.clock.startTimer(() => controller.abort(), timeoutMs);
    const response = await http
      .request({
        method,
        url: path,
        params: query,
        data: body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        responseType,
        signal: controller.signal,
      })
      .catch((error: unknown) => {
        throw controller.signal.aborted
          ? new ApiError('transient', 'timeout', `${method} ${path} exceeded ${timeoutMs} ms`)
          : new ApiError('unreachable', 'no_connection', `${method} ${path}: ${String(error)}`);
      })
      .finally(cancelTimer);

    if (response.status >= 300) throw createReplyError(response.status, parseJson(response.data));
    return response;
  }

  return {
    async requestJson(request, replySchema) {
      const response = await sendRequest(request, 'text');
      const result = replySchema.safeParse(parseJson(response.data));
      if (!result.success) throw createInvalidReplyError(request, result.error.message);
      return result.data;
    },
    async requestBytes(request, contentType) {
      const response = await sendRequest(request, 'arraybuffer');
      assertContentType(request, response, contentType);
      return new Uint8Array(response.data);
    },
    async requestNoContent(request) {
      const { status } = await sendRequest(request, 'text');
      if (status !== 204) throw createInvalidReplyError(request, `status ${status}, expected 204`);
    },
  };
}

/** Returns undefined when `body` is not JSON. */
function parseJson(body: string | ArrayBuffer): unknown {
  try {
    return JSON.parse(typeof body === 'string' ? body : new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}

function assertContentType(request: ApiRequest, response: AxiosResponse, expected: string): void {
  const actual = String(response.headers['content-type']);
  if (!actual.startsWith(expected)) {
    throw createInvalidReplyError(request, `Content-Type ${actual}, expected ${expected}`);
  }
}

function createInvalidReplyError({ path }: ApiRequest, reason: string): ApiError {
  return new ApiError('unreachable', 'invalid_reply', `Invalid reply from ${path}: ${reason}`);
}
