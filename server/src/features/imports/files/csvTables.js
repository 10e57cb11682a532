import Papa from 'papaparse';
import { decodeText } from './encodings.js';

const DELIMITERS = [',', ';', '\t', '|'];
const QUOTE_ERROR = 'A quoted value has no closing quote, or has a quote that is not doubled.';

function createCsvTable(text, delimiter) {
  const config = { delimiter, newline: '\n' };
  return {
    getLeadingRows: rowCount =>
      // Fast mode would split the whole text into lines before it applies `preview`.
      Papa.parse(text, { ...config, preview: rowCount, fastMode: false }).data,
    forEachRow(callback) {
      let rowNumber = 0;
      Papa.parse(text, {
        ...config,
        step({ data: cells, errors }) {
          rowNumber += 1;
          callback({ cells, rowNumber, syntaxError: errors.length > 0 ? QUOTE_ERROR : undefined });
        },
      });
    },
  };
}

/**
 * Returns one table per delimiter, so that the header row decides between them. Papa Parse's own
 * guess counts cells per row, which a title or a decimal comma defeats.
 */
export function readCsvTables(buffer) {
  const text = decodeText(buffer).replace(/\r\n?/g, '\n');
  return DELIMITERS.map(delimiter => createCsvTable(text, delimiter));
}
