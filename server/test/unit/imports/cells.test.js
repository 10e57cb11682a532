import { expect, test } from 'vitest';
import { parseCell } from '../../../src/features/imports/cells/cells.js';

const requiredColumn = { parse: text => text };
const optionalColumn = { ...requiredColumn, isOptional: true };

test.each([
  ['padding and repeated spaces', '  Mary   Ann ', 'Mary Ann'],
  ['a no-break space', 'Mary\u00A0Ann', 'Mary Ann'],
  ['a zero-width space', 'Mary\u200B', 'Mary'],
  ['a decomposed accent', 'Jose\u0301', 'José'],
  ['a text formula', '="0042"', '0042'],
  ['quotes after a space', ' "Mary"', 'Mary'],
])('normalizes %s', (_description, cell, expectedText) => {
  expect(parseCell(cell, requiredColumn)).toBe(expectedText);
});

test.each(['', ' ', 'N/A', 'NULL', 'none', '-'])(
  'reads "%s" in an optional column as null',
  cell => {
    expect(parseCell(cell, optionalColumn)).toBeNull();
  },
);

test.each(['NULL', 'Nan', 'Na'])('keeps the name %s in a required column', cell => {
  expect(parseCell(cell, requiredColumn)).toBe(cell);
});

test.each(['#N/A', '#REF!', '#DIV/0!', '#NAME?', '########'])('rejects the error code %s', cell => {
  expect(() => parseCell(cell, optionalColumn)).toThrow('spreadsheet error code');
});

test.each(['Jos\uFFFD', 'JosÃ©', 'GarcÃ\u00ADa', 'Oâ€™Neil', 'Nguyá»…n', 'Pe¤a', 'JosŽ'])(
  'rejects the garbled text %s',
  cell => {
    expect(() => parseCell(cell, requiredColumn)).toThrow('could not be decoded');
  },
);

test.each(['JOÃO', 'Åsa', 'JOSÉ’S HALL', 'IRMÃ’S', 'Žižek', 'Šimić', 'Cœur', '¡Sí se puede!'])(
  'accepts the accented text %s',
  cell => {
    expect(parseCell(cell, requiredColumn)).toBe(cell);
  },
);

test.each(['900-12-3456', '900 12 3456', '900123456', 'SSN 900-12-3456'])(
  'rejects the full SSN %s',
  cell => {
    expect(() => parseCell(cell, requiredColumn)).toThrow('full SSN');
  },
);

test.each(['312-555-0114', 'Lakeshore, IL 60000-1234'])('does not take %s for an SSN', cell => {
  expect(parseCell(cell, requiredColumn)).toBe(cell);
});
