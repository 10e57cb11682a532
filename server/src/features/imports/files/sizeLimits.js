import { CommandError } from '../../../cli/runCommand.js';

const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_CSV_MEGABYTES = 200;
export const MAX_XLSX_MEGABYTES = 20;
export const MAX_UNPACKED_XLSX_MEGABYTES = 100;

export function assertSizeLimit(description, byteCount, maxMegabytes) {
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  if (megabytes > maxMegabytes) {
    throw new CommandError(
      `The ${description} is ${megabytes} MB and the limit is ${maxMegabytes} MB. ` +
        `Save the rows as CSV files of up to ${MAX_CSV_MEGABYTES} MB each.`,
    );
  }
}
