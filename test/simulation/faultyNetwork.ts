import { randomUUID } from 'node:crypto';

import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import { LARGE_TRANSFER_TIMEOUT_MS } from '@/api/client';
import type { Schemas } from '@/api/types';

import type { Random } from '../../dev/demo/random';
import type { FakeClock } from '../fakes/clock';
import { createListeners } from '../fakes/listeners';

const FAULTS = [
  'dropRequest',
  'dropReply',
  'serverErrorBefore',
  'serverErrorAfter',
  'unauthorized',
  'timeout',
  'captivePortal',
] as const;

/** An upload as it left a phone. For a photo, `body` is its ID. */
export interface SentUpload {
  userId: string | undefined;
  body: string;
}

export interface FaultyNetwork {
  /** The probability of a fault per request. */
  faultRate: number;
  faultCount: number;
  uploads: SentUpload[];
  wrapAdapter(adapter: AxiosAdapter, clock: FakeClock): AxiosAdapter;
  /** Delivers the requests that timed out, as a congested network can do much later. */
  deliverDelayedRequests(): Promise<void>;
  waitForUpload(): Promise<void>;
}

function createReply(
  config: InternalAxiosRequestConfig,
  status: number,
  data: string,
): AxiosResponse {
  return { status, data, config, statusText: '', headers: {} };
}

/** Makes the server treat a repeated upload as a new one, by giving it new IDs. */
function replaceIds(body: string): string {
  return body.replace(/"id":"[^"]+"/g, () => `"id":"${randomUUID()}"`);
}

export function createFaultyNetwork(random: Random, isIdempotent: boolean): FaultyNetwork {
  const userIdsByAuthorization = new Map<unknown, string>();
  const deliveredBodies = new Set<string>();
  const delayedRequests: (() => Promise<unknown>)[] = [];
  const uploadListeners = createListeners();

  async function deliverRequest(
    adapter: AxiosAdapter,
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const isRepeat = config.url === '/registrations' && deliveredBodies.has(config.data);
    if (typeof config.data === 'string') deliveredBodies.add(config.data);
    const data = isRepeat && !isIdempotent ? replaceIds(config.data) : config.data;
    const response = await adapter({ ...config, data });
    if (config.url === '/auth/login' && response.status === 200) {
      const { token, user } = JSON.parse(response.data) as Schemas['LoginResponse'];
      userIdsByAuthorization.set(`Bearer ${token}`, user.id);
    }
    return response;
  }

  function recordUpload({ method, url, data, headers }: InternalAxiosRequestConfig): void {
    if (method !== 'post' || url?.startsWith('/auth')) return;
    const body = data instanceof FormData ? String(data.get('id')) : data;
    network.uploads.push({ userId: userIdsByAuthorization.get(headers.Authorization), body });
    uploadListeners.notifyListeners();
  }

  const network: FaultyNetwork = {
    faultRate: 0,
    faultCount: 0,
    uploads: [],
    wrapAdapter: (adapter, clock) => async (config) => {
      recordUpload(config);
      if (random.pickNumber(0, 1) >= network.faultRate) return deliverRequest(adapter, config);
      network.faultCount += 1;

      const fault = random.pickItem(FAULTS);
      if (fault === 'dropReply' || fault === 'serverErrorAfter')
        await deliverRequest(adapter, config);
      if (fault === 'timeout') {
        delayedRequests.push(() => deliverRequest(adapter, { ...config, signal: undefined }));
        clock.advanceTime(LARGE_TRANSFER_TIMEOUT_MS);
      }
      if (fault === 'captivePortal') return createReply(config, 200, '<h1>Welcome</h1>');
      if (fault === 'unauthorized') {
        return createReply(config, 401, '{"error":{"code":"unauthorized","message":"Injected"}}');
      }
      if (fault.startsWith('serverError')) return createReply(config, 500, '');
      throw new Error(`Injected fault ${fault}`);
    },
    async deliverDelayedRequests() {
      await Promise.allSettled(delayedRequests.splice(0).map((deliver) => deliver()));
    },
    waitForUpload: () =>
      new Promise((resolve) => {
        uploadListeners.addListener(resolve);
      }),
  };
  return network;
}
