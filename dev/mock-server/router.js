import { Router } from 'express';
import { ApiError } from '../../server/contract/errors.js';
import { assertPermission } from '../../server/contract/permissions.js';
import { parseInput } from '../../server/contract/validation.js';
import { authenticateRequest, authRoutes } from './routes/auth.routes.js';
import { directoryRoutes } from './routes/directory.routes.js';
import { fixtureRoutes } from './routes/fixtures.routes.js';
import { memberRoutes } from './routes/members.routes.js';
import { reviewRoutes } from './routes/review.routes.js';
import { submissionRoutes } from './routes/submissions.routes.js';
import { userRoutes } from './routes/users.routes.js';

/**
 * @typedef {object} MockRoute
 * @property {'get' | 'post' | 'put' | 'delete'} method
 * @property {string} path
 * @property {string} permission A key of ROLES_BY_PERMISSION, or `public`.
 * @property {object} [inputSchema] Validates the query of a GET, and otherwise the body.
 * @property {import('express').RequestHandler} handler Its request has `store`, `actor` and `input`.
 */

/** @type {MockRoute[]} */
const ROUTES = [
  ...authRoutes,
  ...userRoutes,
  ...directoryRoutes,
  ...memberRoutes,
  ...submissionRoutes,
  ...reviewRoutes,
  ...fixtureRoutes,
];

export function createApiRouter(store) {
  const router = Router();
  for (const { method, path, permission, inputSchema, handler } of ROUTES) {
    router[method](path, (req, res) => {
      req.store = store;
      if (permission !== 'public') {
        req.actor = authenticateRequest(req);
        assertPermission(req.actor, permission);
      }
      if (inputSchema) {
        req.input = parseInput(inputSchema, method === 'get' ? req.query : (req.body ?? {}));
      }
      handler(req, res);
    });
  }
  router.use((req, res) => {
    res.status(501).json({
      code: 'not_implemented',
      message: `The mock server does not implement ${req.method} ${req.path}.`,
    });
  });
  return router;
}

/** Any other error goes to Express, which prints its stack. */
export function handleError(error, req, res, next) {
  if (error instanceof ApiError) {
    res.status(error.status).json(error);
  } else {
    next(error);
  }
}
