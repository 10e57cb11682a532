import { and, or, sql } from 'drizzle-orm';
import { assertRecordVisible, resolveAffiliateScope } from '../../../contract/permissions.js';
import { eqIfPresent } from '../../db/filters.js';
import { fetchPage } from '../../db/paging.js';
import { users } from '../../db/schema/index.js';
import { getProfile, selectProfiles } from './profiles.service.js';

// The ICU collation orders and lowercases letters the same way in every database locale.
const unicodeCollation = sql`collate "und-x-icu"`;

function normalizeText(expression) {
  return sql`lower(unaccent(${expression}) ${unicodeCollation})`;
}

/** Unlike LIKE, strpos gives no character of `text` a special meaning. */
function containsText(column, text) {
  return sql`strpos(${normalizeText(column)}, ${normalizeText(text)}) > 0`;
}

export function listUsers({ db, actor }, { q, affiliateId, page }) {
  const query = selectProfiles(db)
    .where(
      and(
        eqIfPresent(users.affiliateId, resolveAffiliateScope(actor, affiliateId)),
        q ? or(containsText(users.fullName, q), containsText(users.email, q)) : undefined,
      ),
    )
    .orderBy(sql`${users.fullName} ${unicodeCollation}`, users.id);
  return fetchPage(query, page);
}

export async function getUser(context, userId) {
  const profile = await getProfile(context, userId);
  assertRecordVisible(context.actor, profile);
  return profile;
}
