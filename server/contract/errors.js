/** Every error that the API returns, by code. Each `message` is shown to users. */
export const ERROR_CATALOG = {
  validation_failed: { status: 400, message: 'Some of the information needs to be corrected.' },
  invalid_token: { status: 400, message: 'This link has expired or was already used.' },
  invalid_credentials: { status: 401, message: 'The e-mail or password is incorrect.' },
  unauthenticated: { status: 401, message: 'Sign in to continue.' },
  forbidden: { status: 403, message: 'Your account isn’t allowed to do this.' },
  inactive: { status: 403, message: 'Your account is inactive; contact your administrator.' },
  not_found: { status: 404, message: 'This item couldn’t be found. It may have been deleted.' },
  duplicate_month: { status: 409, message: 'A report for this month already exists.' },
  duplicate_email: { status: 409, message: 'An account with this e-mail already exists.' },
  duplicate_affiliate: { status: 409, message: 'An affiliate with this number already exists.' },
  duplicate_rate: { status: 409, message: 'This category already has a rate for that month.' },
  rates_changed: {
    status: 409,
    message: 'The per-capita rates have changed. Check the new total and sign again.',
  },
  version_conflict: { status: 409, message: 'Someone else changed this after you opened it.' },
  idempotency_conflict: { status: 409, message: 'An earlier version of this was already sent.' },
  invalid_status: { status: 409, message: 'This was already submitted or reviewed.' },
  position_ended: { status: 409, message: 'This officer was already removed or replaced.' },
  last_admin_required: { status: 409, message: 'At least one administrator must stay active.' },
  payload_too_large: { status: 413, message: 'This is too large to send.' },
  rate_limited: { status: 429, message: 'Too many attempts. Wait a few minutes and try again.' },
  internal_error: { status: 500, message: 'Something went wrong on our side. Try again shortly.' },
  unavailable: { status: 503, message: 'Tradehall is unavailable right now. Try again shortly.' },
};

/** A rejection with a code from `ERROR_CATALOG`. It serializes to the API's error body. */
export class ApiError extends Error {
  constructor(code, { fieldErrors, existingId } = {}) {
    super(ERROR_CATALOG[code].message);
    this.name = 'ApiError';
    this.code = code;
    this.status = ERROR_CATALOG[code].status;
    this.fieldErrors = fieldErrors;
    this.existingId = existingId;
  }

  toJSON() {
    const { code, message, fieldErrors, existingId } = this;
    return { code, message, fieldErrors, existingId };
  }
}

/** Returns a `validation_failed` error for one field. `fieldCode` is a `FIELD_MESSAGES` key. */
export function createFieldError(fieldPath, fieldCode) {
  return new ApiError('validation_failed', { fieldErrors: { [fieldPath]: fieldCode } });
}
