// npm run db:import -- KIND FILE [--dry-run] [--date-order mdy|dmy]
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DATE_ORDERS } from '../features/imports/cells/dates.js';
import { formatCount } from '../features/imports/counts.js';
import { importFile } from '../features/imports/imports.service.js';
import { IMPORT_KIND_BY_NAME } from '../features/imports/kinds/index.js';
import { runWithCommandContext } from './commandContext.js';
import { CommandError, runCommand } from './runCommand.js';

const USAGE = 'Usage: npm run db:import -- KIND FILE [--dry-run] [--date-order mdy|dmy]';

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'dry-run': { type: 'boolean' }, 'date-order': { type: 'string' } },
  });
  if (positionals.length !== 2) {
    throw new CommandError(USAGE);
  }
  const [kindName, fileArgument] = positionals;
  if (!IMPORT_KIND_BY_NAME.has(kindName)) {
    const kindNames = [...IMPORT_KIND_BY_NAME.keys()].join(', ');
    throw new CommandError(`KIND must be one of ${kindNames}; received "${kindName}".`);
  }
  const dateOrder = values['date-order'];
  if (dateOrder !== undefined && !DATE_ORDERS.includes(dateOrder)) {
    throw new CommandError(`--date-order must be mdy or dmy; received "${dateOrder}".`);
  }
  return {
    kind: IMPORT_KIND_BY_NAME.get(kindName),
    // npm runs a script in the package's directory, and sets INIT_CWD to the operator's.
    filePath: path.resolve(process.env.INIT_CWD ?? '', fileArgument),
    // Without the `--` separator, npm takes --dry-run for itself and still runs the script.
    isDryRun: values['dry-run'] || process.env.npm_config_dry_run === 'true',
    dateOrder,
  };
}

function printProgress(message) {
  console.log(`[${process.uptime().toFixed(1)} s] ${message}`);
}

function printResult({ insertedCount, updatedCount, unchangedCount, skippedRows }, isDryRun) {
  for (const { rowNumber, reason } of skippedRows) {
    console.log(`Skipped row ${rowNumber}: ${reason}`);
  }
  if (isDryRun) {
    console.log('Dry run: nothing was written.');
  }
  const counts = [
    `${formatCount(insertedCount)} inserted`,
    `${formatCount(updatedCount)} updated`,
    `${formatCount(unchangedCount)} unchanged`,
  ];
  if (skippedRows.length > 0) {
    counts.push(`${formatCount(skippedRows.length)} skipped`);
  }
  console.log(counts.join(', '));
}

await runCommand(async () => {
  const options = { ...parseOptions(), reportProgress: printProgress };
  const result = await runWithCommandContext(context => importFile(context, options));
  printResult(result, options.isDryRun);
});
