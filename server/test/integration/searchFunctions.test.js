import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { runWithConnection } from '../../src/db/database.js';
import { testServer } from '../support/testServer.js';

test('the search functions work under the empty search_path that pg_restore sets', async () => {
  const { rows } = await runWithConnection(testServer.config.databaseUrl, async db => {
    await db.execute(sql`set search_path = ''`);
    return db.execute(
      sql`select public.build_search_key(public.extract_final_word('García-López')) as key,
        public.normalize_text('García-López') as text`,
    );
  });

  expect(rows).toEqual([{ key: 'LOPEZ', text: 'garcia-lopez' }]);
});

test('build_search_key keeps non-Latin letters in the ASCII-only C locale', async () => {
  const { rows } = await testServer.db.execute(
    sql`select build_search_key('Иванов' collate "C") as key`,
  );

  expect(rows).toEqual([{ key: 'ИВАНОВ' }]);
});
