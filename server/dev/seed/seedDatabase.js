import { sql } from 'drizzle-orm';
import * as schema from '../../src/db/schema/index.js';
import { hashPassword } from '../../src/features/auth/passwordHashing.js';
import { generateToken } from '../../src/features/auth/tokens.js';
import { generateSeedData } from './generateSeedData.js';
import { insertRows } from './insertRows.js';

const DUES_MONTH_COUNT = 6;

/** A user with no test login gets a password that nobody knows, or none if invited. */
async function addPasswordHashes(users) {
  const unknownPasswordHash = await hashPassword(generateToken());
  return Promise.all(
    users.map(async ({ password, isInvited, ...user }) => {
      const passwordHash = password ? await hashPassword(password) : unknownPasswordHash;
      return { ...user, passwordHash: isInvited ? null : passwordHash };
    }),
  );
}

/** Inserts each member's payments for the months that end with `paidThrough`. */
async function insertDuesPayments(db) {
  await db.execute(sql`
    insert into dues_payments (id, member_id, month, amount_cents)
    select
      (left(id::text, -2) || lpad(month_index::text, 2, '0'))::uuid,
      id,
      date_trunc('month', paid_through::timestamp) - make_interval(months => month_index),
      case pct_category
        when 'full' then 4600 when 'reduced' then 3000 when 'apprentice' then 2800 else 800
      end
    from members, generate_series(0, ${DUES_MONTH_COUNT - 1}) as month_index
    order by 1`);
}

/** Fills an empty, migrated database in one transaction. */
export async function seedDatabase({ db, currentDate }) {
  const seedData = generateSeedData(currentDate);
  const rowsByTable = { ...seedData, users: await addPasswordHashes(seedData.users) };
  await db.transaction(async transaction => {
    for (const [tableName, rows] of Object.entries(rowsByTable)) {
      await insertRows(transaction, schema[tableName], rows);
    }
    await insertDuesPayments(transaction);
  });
  await db.execute(sql`vacuum analyze`);
}
