import { and, sql } from 'drizzle-orm';
import { assertRecordVisible, resolveAffiliateScope } from '../../../contract/permissions.js';
import { eqIfPresent } from '../../db/filters.js';
import { fetchTablePage } from '../../db/paging.js';
import { users } from '../../db/schema/index.js';
import { getProfile, selectProfiles } from './profiles.service.js';

// The ICU collation orders letters the same way in every database locale.
const nameOrder = sql`${users.fullName} collate "und-x-icu"`;

/** Unlike LIKE, strpos gives no character of `text` a special meaning. */
function matchNameOrEmail(text) {
  return sql`strpos(${users.searchText}, normalize_text(${text})) > 0`;
}

export function listUsers({ db, actor }, { q, affiliateId, page }) {
  const condition = and(
    eqIfPresent(users.affiliateId, resolveAffiliateScope(actor, affiliateId)),
    q ? matchNameOrEmail(q) : undefined,
  );
  const pageOptions = { table: users, condition, order: [nameOrder, users.id], page };
  return fetchTablePage(db, selectProfiles(db), pageOptions);
}

export async function getUser(context, userId) {
  const profile = await getProfile(context, userId);
  assertRecordVisible(context.actor, profile);
  return profile;
}
