import { randomUUID } from 'node:crypto';
import {
  forgotPasswordInputSchema,
  loginInputSchema,
  refreshTokenInputSchema,
} from '../../../server/contract/accounts.js';
import { ApiError } from '../../../server/contract/errors.js';
import { filterRecords, findRecord, toProfile } from '../queries.js';

function issueAccessToken(store, session) {
  const user = findRecord(store.users, session.userId);
  if (!user.active) {
    throw new ApiError('inactive');
  }
  session.accessToken = randomUUID();
  const { accessToken, refreshToken } = session;
  return { accessToken, refreshToken, profile: toProfile(store, user) };
}

/** Returns the body of a login response. */
export function createSession(store, user) {
  const session = { userId: user.id, refreshToken: randomUUID() };
  const responseBody = issueAccessToken(store, session);
  store.sessions.push(session);
  return responseBody;
}

/** Returns the active user who sent the request, or throws `unauthenticated`. */
export function authenticateRequest({ store, headers }) {
  const accessToken = headers.authorization?.replace(/^Bearer /, '');
  const session = store.sessions.find(candidate => candidate.accessToken === accessToken);
  const user = findRecord(store.users, session?.userId);
  if (!user?.active) {
    throw new ApiError('unauthenticated');
  }
  return user;
}

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/login',
    permission: 'public',
    inputSchema: loginInputSchema,
    handler({ store, input }, res) {
      const [user] = filterRecords(store.users, { email: input.email, password: input.password });
      if (!user) {
        throw new ApiError('invalid_credentials');
      }
      res.json(createSession(store, user));
    },
  },
  {
    method: 'post',
    path: '/auth/refresh',
    permission: 'public',
    inputSchema: refreshTokenInputSchema,
    handler({ store, input }, res) {
      const [session] = filterRecords(store.sessions, { refreshToken: input.refreshToken });
      if (!session) {
        throw new ApiError('unauthenticated');
      }
      res.json(issueAccessToken(store, session));
    },
  },
  {
    method: 'post',
    path: '/auth/logout',
    permission: 'public',
    inputSchema: refreshTokenInputSchema,
    handler({ store, input }, res) {
      store.sessions = store.sessions.filter(
        session => session.refreshToken !== input.refreshToken,
      );
      res.sendStatus(204);
    },
  },
  {
    method: 'post',
    path: '/auth/forgot',
    permission: 'public',
    inputSchema: forgotPasswordInputSchema,
    handler: (req, res) => res.sendStatus(204),
  },
];
