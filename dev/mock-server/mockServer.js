// An in-memory stand-in for the API server. dev/README.md describes its interface.
import { once } from 'node:events';
import express, { Router } from 'express';
import { MAX_BODY_BYTES } from '../../server/contract/limits.js';
import { createFaultInjector } from './faultInjection.js';
import { createApiRouter, handleError } from './router.js';
import { createStateHelpers } from './stateHelpers.js';
import { createStore } from './store.js';

const HOST = '127.0.0.1';

export async function startMockServer({ port = 0 } = {}) {
  const store = createStore();
  const requests = [];
  const { router: faultRouter, setDelay, setFailure } = createFaultInjector();
  let apiRouter = createApiRouter(store);

  const app = express();
  app.use(express.json({ limit: MAX_BODY_BYTES }));
  app.use(({ method, path, query, headers, body }, res, next) => {
    requests.push({ method, path, query, headers, body });
    res.set('Cache-Control', 'no-store');
    next();
  });
  app.use(faultRouter);
  app.use((req, res, next) => apiRouter(req, res, next));
  app.use(handleError);

  const httpServer = app.listen(port, HOST);
  await once(httpServer, 'listening');

  return {
    url: `http://${HOST}:${httpServer.address().port}`,
    store,
    requests,
    setDelay,
    setFailure,
    ...createStateHelpers(store),
    /** The latest stub of a route runs first. It can call `next()` to pass the request on. */
    stubRoute(method, path, expressHandler) {
      const stubRouter = Router();
      stubRouter[method.toLowerCase()](path, expressHandler);
      apiRouter = stubRouter.use(apiRouter);
    },
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
