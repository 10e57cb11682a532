import * as v from 'valibot';
import { MEMBER_STATUSES } from './enums.js';
import { dateSchema, idSchema, pageSchema, searchTextSchema } from './fields.js';
import { MIN_QUERY_LENGTH } from './limits.js';

/** Returns true if the search has enough text, or a filter and no text. `q` is trimmed. */
export function isMemberSearchComplete({ q, status, paidThrough, paidBefore, affiliateId }) {
  if (q) {
    return q.length >= MIN_QUERY_LENGTH;
  }
  return Boolean(status || paidThrough || paidBefore || affiliateId);
}

export const memberQuerySchema = v.pipe(
  v.object({
    q: v.optional(
      v.pipe(searchTextSchema, v.description('At least 2 characters. Optional with a filter.')),
    ),
    status: v.optional(v.picklist(MEMBER_STATUSES)),
    paidThrough: v.optional(v.pipe(dateSchema, v.description('Paid through this date or later.'))),
    paidBefore: v.optional(v.pipe(dateSchema, v.description('Paid only to an earlier date.'))),
    affiliateId: v.optional(idSchema),
    page: pageSchema,
  }),
  v.forward(v.check(isMemberSearchComplete, 'query_too_short'), ['q']),
);
