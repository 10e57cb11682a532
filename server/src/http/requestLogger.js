import pinoHttp from 'pino-http';

function addUserId(entry, req) {
  return { ...entry, userId: req.context?.actor?.id };
}

/** Logs one line per request. Query strings, headers and bodies hold secrets, so it omits them. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    serializers: {
      req: req => ({ id: req.id, method: req.method, path: req.url.split('?')[0] }),
      res: res => ({ statusCode: res.statusCode }),
    },
    customSuccessObject: (req, res, entry) => addUserId(entry, req),
    // For a 5xx status, `err` is a placeholder from pino-http. `handleError` logs the real cause.
    customErrorObject: (req, res, error, { err, ...entry }) => addUserId(entry, req),
  });
}
