import { memberQuerySchema } from '../../../server/contract/members.js';
import {
  filterVisibleRecords,
  getAffiliateSummary,
  getPage,
  getVisibleRecord,
} from '../queries.js';

function splitSearchTerms(text) {
  const normalizedText = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d\s,]/g, '');
  return normalizedText.match(/[a-z\d]+/g) ?? [];
}

/** Approximates the real search: each term of `q` starts a name or the member number. */
function matchesSearchText({ firstName, lastName, memberNumber, ssnLast4 }, q) {
  const keys = splitSearchTerms(`${firstName} ${lastName} ${memberNumber}`);
  const terms = splitSearchTerms(q);
  const isPrefixOfKey = term => keys.some(key => key.startsWith(term));
  return q === ssnLast4 || (terms.length > 0 && terms.every(isPrefixOfKey));
}

function toMemberSummary(member) {
  const { id, memberNumber, firstName, lastName, status, paidThrough, affiliateId } = member;
  return { id, memberNumber, firstName, lastName, status, paidThrough, affiliateId };
}

export const memberRoutes = [
  {
    method: 'get',
    path: '/members',
    permission: 'members.read',
    inputSchema: memberQuerySchema,
    handler({ store, actor, input }, res) {
      const { q, paidThrough, paidBefore, page, ...filters } = input;
      const members = filterVisibleRecords(actor, store.members, filters)
        .filter(member => !q || matchesSearchText(member, q))
        .filter(member => !paidThrough || member.paidThrough >= paidThrough)
        .filter(member => !paidBefore || member.paidThrough < paidBefore)
        .sort(
          (a, b) => a.lastName.localeCompare(b.lastName) || a.firstName.localeCompare(b.firstName),
        );
      res.json(getPage(members.map(toMemberSummary), page));
    },
  },
  {
    method: 'get',
    path: '/members/:id',
    permission: 'members.read',
    handler({ store, actor, params }, res) {
      const member = getVisibleRecord(actor, store.members, params.id);
      const affiliate = getAffiliateSummary(store, member.affiliateId);
      res.json({ ...member, affiliate, ssnLast4: undefined });
    },
  },
];
