// The server side of the app's model-based test, which forks this file because Jest cannot load the
// server's ES modules. It runs the production server on a temporary database until it is
// disconnected, and answers each `{ operationName, argument }` message with `{ result }`.
import { once } from 'node:events';
import { hash } from '@node-rs/argon2';
import { inArray } from 'drizzle-orm';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { startServerProcess } from '../../dev/serverProcess.js';
import { runWithConnection } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrations.js';
import { auditEvents, officerUpdates, pctReports, sessions } from '../../src/db/schema/index.js';
import { createRates, createUser } from '../support/factories.js';
import { testServer } from '../support/testServer.js';

// A hash carries its cost parameters, so the server verifies these at the minimum cost too.
const MINIMUM_HASH_COST = { memoryCost: 8, timeCost: 1 };

async function updateSessions(userIds, columns) {
  await testServer.db.update(sessions).set(columns).where(inArray(sessions.userId, userIds));
}

const operations = {
  createRates,

  /** They share an affiliate, so the server would accept one's draft with the other's token. */
  async createOfficerAndStaff(password) {
    const passwordHash = await hash(password, MINIMUM_HASH_COST);
    const officer = await createUser({ role: 'officer', passwordHash });
    const { affiliateId } = officer;
    return [officer, await createUser({ role: 'staff', affiliateId, passwordHash })];
  },

  expireAccessTokens: userIds => updateSessions(userIds, { accessTokenExpiresAt: new Date(0) }),
  expireSessions: userIds => updateSessions(userIds, { expiresAt: new Date(0) }),

  /** Resolves to the users' `records`, and to their audit `events` in commit order. */
  async readSubmissions(userIds) {
    const { db } = testServer;
    const selectRecords = table => db.select().from(table).where(inArray(table.authorId, userIds));
    const records = [
      ...(await selectRecords(pctReports)),
      ...(await selectRecords(officerUpdates)),
    ];
    const recordIds = records.map(record => record.id);
    const events = await db
      .select()
      .from(auditEvents)
      .where(inArray(auditEvents.entityId, recordIds))
      .orderBy(auditEvents.id);
    return { records, events };
  },
};

const disconnection = once(process, 'disconnect');

async function serveOperations(databaseUrl) {
  const { url, stop } = await startServerProcess({ databaseUrl });
  process.on('message', ({ operationName, argument }) =>
    operations[operationName](argument).then(
      result => process.send({ result }),
      error => process.send({ errorMessage: error.stack }),
    ),
  );
  process.send({ result: url });
  await disconnection.finally(stop);
}

const databaseUrl = await createTemporaryDatabase();
try {
  await migrateDatabase(databaseUrl);
  await runWithConnection(databaseUrl, db => {
    testServer.db = db;
    return serveOperations(databaseUrl);
  });
} finally {
  await dropDatabase(databaseUrl);
}
