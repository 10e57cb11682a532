import { createGunzip } from 'node:zlib';
import { affiliateInputSchema } from '../../../contract/affiliates.js';
import { idParamsSchema } from '../../../contract/fields.js';
import { affiliateListSchema, affiliateSchema } from './affiliates.schemas.js';
import { getAffiliate } from './affiliates.service.js';
import { createAffiliate, updateAffiliate } from './affiliateWrites.service.js';
import { getDirectorySnapshot } from './directorySnapshot.service.js';

async function sendDirectory(req, res) {
  const { gzipBody, bodyHash } = await getDirectorySnapshot(req.context);
  res.set('ETag', `W/"${bodyHash}"`).vary('Accept-Encoding');
  // `req.fresh` is false under Cache-Control: no-cache, which clients add to conditional requests.
  if (req.get('If-None-Match')?.includes(bodyHash)) {
    res.status(304).end();
  } else if (req.acceptsEncodings('gzip')) {
    res.type('json').set('Content-Encoding', 'gzip').send(gzipBody);
  } else {
    createGunzip().end(gzipBody).pipe(res.type('json'));
  }
}

export const affiliateRoutes = [
  {
    method: 'get',
    path: '/affiliates',
    operationId: 'listAffiliates',
    summary: 'Lists every affiliate with its current officers; honors If-None-Match',
    permission: 'affiliates.read',
    responses: { 200: affiliateListSchema, 304: null },
    handler: sendDirectory,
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
  {
    method: 'post',
    path: '/affiliates',
    operationId: 'createAffiliate',
    summary: 'Creates a local or a district council',
    permission: 'affiliates.manage',
    request: { body: affiliateInputSchema },
    responses: { 201: affiliateSchema },
    async handler(req, res) {
      res.status(201).json(await createAffiliate(req.context, req.input.body));
    },
  },
  {
    method: 'put',
    path: '/affiliates/:id',
    operationId: 'updateAffiliate',
    summary: 'Replaces an affiliate’s details; a council that has locals cannot become a local',
    permission: 'affiliates.manage',
    request: { params: idParamsSchema, body: affiliateInputSchema },
    responses: { 200: affiliateSchema },
    async handler(req, res) {
      res.json(await updateAffiliate(req.context, req.input.params.id, req.input.body));
    },
  },
];
