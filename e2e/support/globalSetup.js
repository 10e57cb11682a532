// Builds the preview and seeds one template database. Each test works on its own copy.
import { createTemporaryDatabase, dropDatabase } from '../../server/dev/databases.js';
import { seedDatabase } from '../../server/dev/seed/seedDatabase.js';
import { runWithConnection } from '../../server/src/db/database.js';
import { migrateDatabase } from '../../server/src/db/migrations.js';
import { getCurrentDate } from './dates.js';
import { buildPreview } from './preview.js';

export default async function prepareTestRun() {
  await buildPreview();
  const templateUrl = await createTemporaryDatabase();
  await migrateDatabase(templateUrl);
  await runWithConnection(templateUrl, db => seedDatabase({ db, currentDate: getCurrentDate() }));
  process.env.SEEDED_TEMPLATE_URL = templateUrl;
  return () => dropDatabase(templateUrl);
}
