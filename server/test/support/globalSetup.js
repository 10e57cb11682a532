// Migrates one template database. Each test file works on its own copy.
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { runCommand } from '../../src/cli/runCommand.js';
import { migrateDatabase } from '../../src/db/migrations.js';

export default async function createTemplateDatabase(project) {
  let templateUrl;
  await runCommand(async () => {
    templateUrl = await createTemporaryDatabase();
    await migrateDatabase(templateUrl);
  });
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
