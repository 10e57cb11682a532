import { expect, test } from '@playwright/test';
import { selectTimeZone } from './dates.js';

test('a run that starts at noon in New York uses that time zone', () => {
  expect(selectTimeZone(new Date('2026-01-31T12:00:00-05:00'))).toBe('America/New_York');
});

test('a run that could cross midnight in New York uses another time zone', () => {
  expect(selectTimeZone(new Date('2026-01-31T23:50:00-05:00'))).toBe('Pacific/Honolulu');
});
