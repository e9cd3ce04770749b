import pg from 'pg';

import { getErrorCode } from '../errors.ts';

const SOCKET_ERROR_CODES = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND)$/;
/** SQLSTATEs: connection exception, shutdown or start-up, too many connections. */
const UNAVAILABLE_SQL_STATES = /^(08...|57P0[123]|53300)$/;
/** pg gives these errors no code. */
const CONNECTION_ERROR_MESSAGES = /^Connection terminated|^timeout exceeded|is not queryable$/;

export function isDatabaseUnavailable(error: unknown): boolean {
  const code = getErrorCode(error) ?? '';
  return (
    SOCKET_ERROR_CODES.test(code) ||
    UNAVAILABLE_SQL_STATES.test(code) ||
    (error instanceof Error && CONNECTION_ERROR_MESSAGES.test(error.message))
  );
}

export function isDatabaseDiskFull(error: unknown): boolean {
  return getErrorCode(error) === '53100';
}

/** The name of the constraint that a failed statement violated. */
export function getViolatedConstraint(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.constraint : undefined;
}
