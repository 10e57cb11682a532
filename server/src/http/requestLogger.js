import pinoHttp from 'pino-http';

/** Logs one line per request. Query strings, headers and bodies hold secrets, so it omits them. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    serializers: {
      req: req => ({ id: req.id, method: req.method, path: req.url.split('?')[0] }),
      res: res => ({ statusCode: res.statusCode }),
    },
    customSuccessObject: (req, res, entry) => ({ ...entry, userId: req.context?.actor?.id }),
  });
}
