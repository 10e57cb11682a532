import * as v from 'valibot';
import { loginInputSchema, refreshTokenInputSchema } from '../../../contract/accounts.js';
import { createNamedSchema } from '../../http/responseSchemas.js';
import { profileSchema } from '../users/users.schemas.js';
import { logInUser } from './login.service.js';
import { deleteSession, refreshSession } from './sessions.service.js';

const sessionSchema = createNamedSchema('Session', {
  accessToken: v.string(),
  refreshToken: v.string(),
  profile: profileSchema,
});

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/login',
    operationId: 'logIn',
    summary: 'Starts a session',
    permission: 'public',
    request: { body: loginInputSchema },
    responses: { 200: sessionSchema },
    async handler(req, res) {
      res.json(await logInUser(req.context, req.input.body, req.ip));
    },
  },
  {
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Issues a new access token and keeps the refresh token',
    permission: 'public',
    request: { body: refreshTokenInputSchema },
    responses: { 200: sessionSchema },
    async handler(req, res) {
      res.json(await refreshSession(req.context, req.input.body.refreshToken));
    },
  },
  {
    method: 'post',
    path: '/auth/logout',
    operationId: 'logOut',
    summary: 'Ends a session',
    permission: 'public',
    request: { body: refreshTokenInputSchema },
    responses: { 204: null },
    async handler(req, res) {
      await deleteSession(req.context, req.input.body.refreshToken);
      res.sendStatus(204);
    },
  },
];
