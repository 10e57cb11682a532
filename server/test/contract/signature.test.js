import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isSignatureEmpty, signatureSchema } from '../../contract/signature.js';
import { assertProperty, getFieldError } from '../support/contractAssertions.js';

const pointArbitrary = fc.tuple(fc.nat(6000), fc.nat(2400)).map(([x, y]) => `${x / 10} ${y / 10}`);

const commandArbitrary = fc.oneof(
  pointArbitrary.map(point => `M${point}`),
  pointArbitrary.map(point => `L${point}`),
  fc.tuple(pointArbitrary, pointArbitrary).map(points => `Q${points.join(' ')}`),
);

const pathArbitrary = fc.array(commandArbitrary).map(commands => `M0 0${commands.join('')}`);

describe('signatureSchema', () => {
  test('accepts every path of M, L and Q commands within 600 × 240', () => {
    assertProperty(pathArbitrary, path => {
      expect(getFieldError(signatureSchema, path)).toBeUndefined();
    });
  });

  test.each(['M10,10L90,90', 'M 10 , 10 L 90\t90', 'M10 10\r\nL90 90'])('accepts %j', path => {
    expect(getFieldError(signatureSchema, path)).toBeUndefined();
  });

  test('rejects a character outside the grammar at any index', () => {
    assertProperty(
      pathArbitrary,
      fc.nat(),
      fc.constantFrom(...'<>"&-+eCZmlq\0'),
      (path, offset, character) => {
        const index = offset % (path.length + 1);
        const invalidPath = path.slice(0, index) + character + path.slice(index);
        expect(getFieldError(signatureSchema, invalidPath)).toBe('signature_invalid');
      },
    );
  });

  test.each([
    'L10 10',
    'M10',
    'M10 10 20 20',
    'M0 0Q10 10',
    'M0 0L600.1 0',
    'M0 0L0 241',
    'M0 0L',
    'M1.2.3 4',
    'M10,,10',
    'M10\u00A010',
    'M10\v10',
    'M10 10\u2003L90 90',
  ])('rejects %j', path => {
    expect(getFieldError(signatureSchema, path)).toBe('signature_invalid');
  });

  test('accepts 64 kB and rejects one more character', () => {
    const path = 'M0 0'.repeat(16 * 1024);

    expect(getFieldError(signatureSchema, path)).toBeUndefined();
    expect(getFieldError(signatureSchema, `${path}0`)).toBe('signature_invalid');
  });
});

test.each([
  ['a missing path', null, true],
  ['no stroke', '', true],
  ['a tap', 'M50 50', true],
  ['a tap that moves 6 units', 'M50 50L56 50', true],
  ['two distant taps', 'M50 50L51 50M400 200L400 201', true],
  ['a stroke of 7 units', 'M50 50L57 50', false],
  ['a stroke that ends at its start', 'M50 50Q200 200 50 50', false],
  ['a tap and a stroke', 'M50 50M100 100L200 100', false],
])('isSignatureEmpty of %s (%j) is %s', (description, path, expected) => {
  expect(isSignatureEmpty(path)).toBe(expected);
});
