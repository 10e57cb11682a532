import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { CommandError } from '../../../cli/runCommand.js';

// With more candidates, a list of Spanish names can pass for ISO-8859-2, which turns Peña into Peńa.
const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252'];
const DELIMITERS = [',', ';', '\t', '|'];
const QUOTE_ERROR = 'A quoted value has no closing quote, or has a quote that is not doubled.';

function decodeText(buffer) {
  const { encoding } = chardet.detect(buffer, {
    includeEncodings: ENCODINGS,
    maxBytes: buffer.length,
  });
  if (!encoding) {
    throw new CommandError('FILE is not CSV or XLSX: it holds binary data.');
  }
  return iconv.decode(buffer, encoding);
}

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
