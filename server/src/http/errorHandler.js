import { ApiError } from '../../contract/errors.js';

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parser set `status` on the errors that a malformed request causes.
  if (error.status === 413) {
    return new ApiError('payload_too_large');
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError('validation_failed');
  }
  return new ApiError('internal_error');
}

export function handleUnknownRoute() {
  throw new ApiError('not_found');
}

// eslint-disable-next-line no-unused-vars -- Express recognizes an error handler by its arity.
export function handleError(error, req, res, next) {
  const apiError = toApiError(error);
  if (apiError.code === 'internal_error') {
    req.log.error({ error }, 'Request failed');
  }
  if (res.headersSent) {
    res.destroy();
    return;
  }
  if (apiError.retryAfterSeconds) {
    res.set('Retry-After', String(apiError.retryAfterSeconds));
  }
  res.status(apiError.status).type('json').json(apiError);
}
