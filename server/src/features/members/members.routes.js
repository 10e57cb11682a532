import { idParamsSchema } from '../../../contract/fields.js';
import { memberQuerySchema } from '../../../contract/members.js';
import { memberPageSchema, memberSchema } from './members.schemas.js';
import { getMember } from './members.service.js';
import { searchMembers } from './memberSearch.service.js';

export const memberRoutes = [
  {
    method: 'get',
    path: '/members',
    operationId: 'searchMembers',
    summary: 'Searches the members in the caller’s scope, ordered by last name and first name',
    permission: 'members.read',
    request: { query: memberQuerySchema },
    responses: { 200: memberPageSchema },
    async handler(req, res) {
      res.json(await searchMembers(req.context, req.input.query));
    },
  },
  {
    method: 'get',
    path: '/members/:id',
    operationId: 'getMember',
    summary: 'Returns one member with their affiliate and dues payments, newest first',
    permission: 'members.read',
    request: { params: idParamsSchema },
    responses: { 200: memberSchema },
    async handler(req, res) {
      res.json(await getMember(req.context, req.input.params.id));
    },
  },
];
