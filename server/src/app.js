import { constants } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { MAX_BODY_BYTES } from '../contract/limits.js';
import { handleError, handleUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createRouter } from './http/router.js';
import { routes } from './routes.js';

// A page of reports compresses in half the time of the default levels, and is up to a tenth larger.
const COMPRESSION_OPTIONS = {
  level: 3,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
};

// Responses hold member data, signatures and tokens, which no HTTP cache may keep.
function disableCaching(req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

export function createApp({ db, jobQueue, config, logger }) {
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  // No response may be cached, so hashing each body is wasted. The directory sets its own ETag.
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(disableCaching);
  app.use(compression(COMPRESSION_OPTIONS));
  app.use(express.json({ limit: MAX_BODY_BYTES }));
  app.use(createRouter(routes, { db, jobQueue, config, logger }));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
