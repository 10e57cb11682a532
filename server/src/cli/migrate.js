// npm run db:migrate
import { loadEnvironment, parseDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../db/migrations.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  await migrateDatabase(parseDatabaseUrl(loadEnvironment()));
  console.log('The database is up to date.');
});
