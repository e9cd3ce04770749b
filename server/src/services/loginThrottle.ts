import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { ServerContext } from '../context.ts';
import { ApiError } from '../errors.ts';
import { computeSha256 } from './hashing.ts';

interface LoginAttempt {
  email: string;
  address: string;
}

type LoginThrottle = <Result>(
  attempt: LoginAttempt,
  logIn: () => Promise<Result>,
) => Promise<Result>;

const WINDOW_SECONDS = 15 * 60;

/**
 * Failed attempts per window, narrowest scope first. An attempt that one limit refuses does not
 * count toward the next, so one user's retries cannot lock out a crew that shares an address.
 */
const LIMITS = [
  { points: 10, getKey: ({ email, address }: LoginAttempt) => `pair ${email} ${address}` },
  { points: 100, getKey: ({ email }: LoginAttempt) => `email ${email}` },
  { points: 300, getKey: ({ address }: LoginAttempt) => `address ${address}` },
];

async function consumeAttempt(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const waitSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new ApiError('too_many_attempts', `Too many failed logins. Retry in ${waitSeconds} s.`);
  }
}

/** Counts in PostgreSQL, so the limits hold across processes. */
export function createLoginThrottle({ pool }: ServerContext): LoginThrottle {
  const limits = LIMITS.map(({ points, getKey }) => ({
    getKey,
    limiter: new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'login_attempts',
      tableCreated: true,
      points,
      duration: WINDOW_SECONDS,
    }),
  }));

  return async (attempt, logIn) => {
    const counters = limits.map(({ limiter, getKey }) => ({
      limiter,
      key: computeSha256(getKey(attempt)).toString('hex'),
    }));
    // Counting first and refunding a success keeps parallel attempts within the limit.
    for (const { limiter, key } of counters) await consumeAttempt(limiter, key);
    const result = await logIn();
    for (const { limiter, key } of counters) await limiter.reward(key);
    return result;
  };
}
