// npm run db:migrate
import { loadEnvironment, parseConfig } from '../config.js';
import { migrateDatabase } from '../db/migrations.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  await migrateDatabase(parseConfig(loadEnvironment()).databaseUrl);
  console.log('The database is up to date.');
});
