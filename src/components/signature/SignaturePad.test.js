import { Modal, ScrollView } from 'react-native';
import { screen } from '@testing-library/react-native';
import * as v from 'valibot';
import { signatureSchema } from '../../../server/contract/signature';
import { drawStroke, pressButton, resizeWindow } from '../../../test/support/interactions';
import { renderInScreen, SAFE_AREA_INSETS } from '../../../test/support/renderInScreen';
import { SignaturePad } from './SignaturePad';

// Makes the pad 300 dp wide, so one dp is two signature units.
const WINDOW_WIDTH = 300 + 32 + SAFE_AREA_INSETS.left + SAFE_AREA_INSETS.right;
const STROKE = [
  [10, 10],
  [50, 30],
];
const STROKE_PATH = 'M20 20Q20 20 60 40L100 60';

let onDone;

beforeEach(() => {
  resizeWindow({ width: WINDOW_WIDTH, height: 844 });
  onDone = jest.fn();
  renderInScreen(<SignaturePad summary="May 2026" signerLabel="Dana Walsh" onDone={onDone} />);
});

async function finishSignature() {
  await pressButton('Done');
  return onDone.mock.lastCall[0];
}

test('scales a stroke to the signature’s coordinate space', async () => {
  drawStroke(STROKE);

  expect(await finishSignature()).toBe(STROKE_PATH);
});

test('keeps the strokes through a rotation', async () => {
  drawStroke(STROKE);

  resizeWindow({ width: 844, height: WINDOW_WIDTH });

  expect(await finishSignature()).toBe(STROKE_PATH);
});

test('stays valid when the finger leaves the pad', async () => {
  drawStroke([
    [10, 10],
    [-80, -40],
    [900, 500],
  ]);

  expect(v.is(signatureSchema, await finishSignature())).toBe(true);
});

test('treats a tap as no signature', async () => {
  drawStroke([[10, 10]]);

  expect(await finishSignature()).toBeNull();
});

test('is empty after Clear', async () => {
  drawStroke(STROKE);

  await pressButton('Clear');

  expect(await finishSignature()).toBeNull();
});

test('is a full-screen modal with nothing that scrolls', () => {
  expect(screen.UNSAFE_getByType(Modal).props.presentationStyle).toBe('fullScreen');
  expect(screen.UNSAFE_queryByType(ScrollView)).toBeNull();
});

test('does not yield a stroke to another gesture', () => {
  expect(screen.getByLabelText('Signature pad').props.onResponderTerminationRequest()).toBe(false);
});
