/** Every error code of the API, with its HTTP status. Clients depend on the codes. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_cursor: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  not_author: 403,
  not_found: 404,
  id_conflict: 409,
  registration_withdrawn: 409,
  payload_too_large: 413,
  invalid_photo: 422,
  invalid_polygon: 422,
  tree_outside_polygon: 422,
  invalid_measurement: 422,
  taken_at_in_future: 422,
  project_not_found: 422,
  site_not_found: 422,
  species_not_found: 422,
  photo_not_found: 422,
  plant_location_not_found: 422,
  too_many_attempts: 429,
  internal_error: 500,
  database_unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorDetail {
  code: ErrorCode;
  message: string;
  /** The dotted path of the offending request property, such as `plantLocations.0.tag`. */
  field?: string;
}

/** An error that the client receives as `{ error: { code, message, field } }`. */
export class ApiError extends Error {
  readonly detail: ErrorDetail;

  constructor(code: ErrorCode, message: string, field?: string) {
    super(message);
    this.detail = { code, message, field };
  }
}

/** An error that a command prints without a stack trace, because the operator can correct it. */
export class OperatorError extends Error {}

/** The `code` of a Node system error or the SQLSTATE of a PostgreSQL error. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
