// Mounts route declarations on an Express router. The same declarations generate openapi.json.
import { Router } from 'express';
import { assertPermission, ROLES_BY_PERMISSION } from '../../contract/permissions.js';
import { parseInput } from '../../contract/validation.js';
import { createContext } from '../context.js';
import { authenticateAccessToken } from '../features/auth/sessions.service.js';

/** @typedef {import('express').RequestHandler} RequestHandler */

/**
 * @typedef {object} Route
 * @property {'get' | 'post' | 'put' | 'delete'} method
 * @property {string} path
 * @property {string} operationId
 * @property {string} summary
 * @property {string} permission A key of ROLES_BY_PERMISSION, or `public`.
 * @property {{ params?, query?, headers?, body? }} [request] Valibot schemas. The handler finds
 *   their outputs in `req.input`.
 * @property {string} [requestType] The body's media type, if it is not JSON.
 * @property {boolean} [defersBodyValidation] The service validates `req.body` itself.
 * @property {Record<number, object | string | null>} responses By status: a valibot schema for
 *   JSON, a media type for other content, or null for no content. Error responses are implied.
 * @property {RequestHandler | RequestHandler[]} handler Receives `req.context` and `req.input`.
 */

function createAuthorizationMiddleware({ permission }, dependencies) {
  return async (req, res, next) => {
    req.context = createContext(dependencies);
    if (permission !== 'public') {
      const accessToken = req.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';
      req.context.actor = await authenticateAccessToken(req.context, accessToken);
      assertPermission(req.context.actor, permission);
    }
    next();
  };
}

function createValidationMiddleware({ request = {}, defersBodyValidation }) {
  const partNames = Object.keys(request).filter(name => name !== 'body' || !defersBodyValidation);
  return (req, res, next) => {
    req.input = {};
    for (const partName of partNames) {
      req.input[partName] = parseInput(request[partName], req[partName] ?? {});
    }
    next();
  };
}

/** @param {Route[]} routes */
export function createRouter(routes, dependencies) {
  const router = Router();
  for (const route of routes) {
    const { method, path, permission, handler } = route;
    if (permission !== 'public' && !ROLES_BY_PERMISSION[permission]) {
      throw new Error(`Route ${method} ${path} has an unknown permission=${permission}`);
    }
    router[method](
      path,
      createAuthorizationMiddleware(route, dependencies),
      createValidationMiddleware(route),
      handler,
    );
  }
  return router;
}
