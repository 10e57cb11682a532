import {
  profileInputSchema,
  userInputSchema,
  userQuerySchema,
} from '../../../server/contract/accounts.js';
import { ApiError } from '../../../server/contract/errors.js';
import { assertPermission, resolveAffiliateId } from '../../../server/contract/permissions.js';
import {
  filterVisibleRecords,
  getPage,
  getRecord,
  getVisibleRecord,
  toProfile,
} from '../queries.js';
import { buildUser } from '../store.js';

function applyUserInput({ store, actor, input }, user) {
  if (user.id === actor.id && input.role !== actor.role) {
    throw new ApiError('forbidden');
  }
  let affiliateId = null;
  if (input.role === 'admin') {
    assertPermission(actor, 'admins.manage');
  } else {
    const requestedId = resolveAffiliateId(actor, input.affiliateId ?? user.affiliateId);
    affiliateId = getRecord(store.affiliates, requestedId).id;
  }
  if (store.users.some(({ id, email }) => email === input.email && id !== user.id)) {
    throw new ApiError('duplicate_email');
  }
  Object.assign(user, input, { affiliateId });
}

function deactivateUser({ actor }, user) {
  if (user.id === actor.id) {
    throw new ApiError('forbidden');
  }
  user.active = false;
}

/** Returns a route that calls `changeUser` on the user in its path and responds with the profile. */
function createUserRoute({ changeUser, ...route }) {
  return {
    ...route,
    permission: 'users.manage',
    handler(req, res) {
      const user = getVisibleRecord(req.actor, req.store.users, req.params.id);
      changeUser?.(req, user);
      res.json(toProfile(req.store, user));
    },
  };
}

export const userRoutes = [
  {
    method: 'get',
    path: '/profile',
    permission: 'profile.manage',
    handler: ({ store, actor }, res) => res.json(toProfile(store, actor)),
  },
  {
    method: 'put',
    path: '/profile',
    permission: 'profile.manage',
    inputSchema: profileInputSchema,
    handler({ store, actor, input }, res) {
      actor.language = input.language;
      res.json(toProfile(store, actor));
    },
  },
  {
    method: 'get',
    path: '/users',
    permission: 'users.manage',
    inputSchema: userQuerySchema,
    handler({ store, actor, input: { q = '', affiliateId, page } }, res) {
      const profiles = filterVisibleRecords(actor, store.users, { affiliateId })
        .filter(user => `${user.fullName} ${user.email}`.toLowerCase().includes(q.toLowerCase()))
        .sort((a, b) => a.fullName.localeCompare(b.fullName))
        .map(user => toProfile(store, user));
      res.json(getPage(profiles, page));
    },
  },
  {
    method: 'post',
    path: '/users',
    permission: 'users.manage',
    inputSchema: userInputSchema,
    handler(req, res) {
      const user = buildUser();
      applyUserInput(req, user);
      req.store.users.push(user);
      res.status(201).json(toProfile(req.store, user));
    },
  },
  createUserRoute({
    method: 'put',
    path: '/users/:id',
    inputSchema: userInputSchema,
    changeUser: applyUserInput,
  }),
  createUserRoute({ method: 'post', path: '/users/:id/deactivate', changeUser: deactivateUser }),
  createUserRoute({ method: 'post', path: '/users/:id/invite' }),
  createUserRoute({ method: 'get', path: '/users/:id' }),
];
