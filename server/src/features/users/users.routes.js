import {
  profileInputSchema,
  userInputSchema,
  userQuerySchema,
} from '../../../contract/accounts.js';
import { idParamsSchema } from '../../../contract/fields.js';
import { getProfile, updateOwnProfile } from './profiles.service.js';
import { getUser, listUsers } from './userReads.service.js';
import { profilePageSchema, profileSchema } from './users.schemas.js';
import {
  createUser,
  deactivateUser,
  reactivateUser,
  resendInvite,
  updateUser,
} from './userWrites.service.js';

export const userRoutes = [
  {
    method: 'get',
    path: '/profile',
    operationId: 'getProfile',
    summary: 'Returns the signed-in user',
    permission: 'profile.manage',
    responses: { 200: profileSchema },
    async handler(req, res) {
      res.json(await getProfile(req.context, req.context.actor.id));
    },
  },
  {
    method: 'put',
    path: '/profile',
    operationId: 'updateProfile',
    summary: 'Sets the language of the signed-in user',
    permission: 'profile.manage',
    request: { body: profileInputSchema },
    responses: { 200: profileSchema },
    async handler(req, res) {
      res.json(await updateOwnProfile(req.context, req.input.body));
    },
  },
  {
    method: 'get',
    path: '/users',
    operationId: 'listUsers',
    summary: 'Lists users by name',
    permission: 'users.manage',
    request: { query: userQuerySchema },
    responses: { 200: profilePageSchema },
    async handler(req, res) {
      res.json(await listUsers(req.context, req.input.query));
    },
  },
  {
    method: 'post',
    path: '/users',
    operationId: 'createUser',
    summary: 'Creates a user and mails the invite',
    permission: 'users.manage',
    request: { body: userInputSchema },
    responses: { 201: profileSchema },
    async handler(req, res) {
      res.status(201).json(await createUser(req.context, req.input.body));
    },
  },
  {
    method: 'get',
    path: '/users/:id',
    operationId: 'getUser',
    summary: 'Returns one user',
    permission: 'users.manage',
    request: { params: idParamsSchema },
    responses: { 200: profileSchema },
    async handler(req, res) {
      res.json(await getUser(req.context, req.input.params.id));
    },
  },
  {
    method: 'put',
    path: '/users/:id',
    operationId: 'updateUser',
    summary: 'Edits a user; a new e-mail address ends their sessions',
    permission: 'users.manage',
    request: { params: idParamsSchema, body: userInputSchema },
    responses: { 200: profileSchema },
    async handler(req, res) {
      res.json(await updateUser(req.context, req.input.params.id, req.input.body));
    },
  },
  {
    method: 'post',
    path: '/users/:id/deactivate',
    operationId: 'deactivateUser',
    summary: 'Deactivates a user, with immediate effect',
    permission: 'users.manage',
    request: { params: idParamsSchema },
    responses: { 200: profileSchema },
    async handler(req, res) {
      res.json(await deactivateUser(req.context, req.input.params.id));
    },
  },
  {
    method: 'post',
    path: '/users/:id/reactivate',
    operationId: 'reactivateUser',
    summary: 'Reactivates a user; one who has no password gets a new invite',
    permission: 'users.manage',
    request: { params: idParamsSchema },
    responses: { 200: profileSchema },
    async handler(req, res) {
      res.json(await reactivateUser(req.context, req.input.params.id));
    },
  },
  {
    method: 'post',
    path: '/users/:id/invite',
    operationId: 'resendInvite',
    summary: 'Mails an active user a new set-password link',
    permission: 'users.manage',
    request: { params: idParamsSchema },
    responses: { 200: profileSchema },
    async handler(req, res) {
      res.json(await resendInvite(req.context, req.input.params.id));
    },
  },
];
