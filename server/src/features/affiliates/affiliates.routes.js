import { idParamsSchema } from '../../../contract/fields.js';
import { affiliateListSchema, affiliateSchema } from './affiliates.schemas.js';
import { getAffiliate, listAffiliates } from './affiliates.service.js';

export const affiliateRoutes = [
  {
    method: 'get',
    path: '/affiliates',
    operationId: 'listAffiliates',
    summary: 'Lists every affiliate with its current officers',
    permission: 'affiliates.read',
    responses: { 200: affiliateListSchema, 304: null },
    async handler(req, res) {
      res.json({ items: await listAffiliates(req.context) });
    },
  },
  {
    method: 'get',
    path: '/affiliates/:id',
    operationId: 'getAffiliate',
    summary: 'Returns one affiliate with its current officers',
    permission: 'affiliates.read',
    request: { params: idParamsSchema },
    responses: { 200: affiliateSchema },
    async handler(req, res) {
      res.json(await getAffiliate(req.context, req.input.params.id));
    },
  },
];
