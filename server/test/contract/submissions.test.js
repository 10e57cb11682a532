import { describe, expect, test } from 'vitest';
import { SUBMISSION_STATUSES } from '../../contract/enums.js';
import {
  assertTransition,
  canAccept,
  canReturn,
  isEditable,
  isFiled,
} from '../../contract/submissions.js';

function listMatchingStatuses(predicate, kind) {
  return SUBMISSION_STATUSES.filter(status => predicate({ kind, status }));
}

test('only a draft or a returned record is editable', () => {
  expect(listMatchingStatuses(isEditable)).toEqual(['draft', 'returned']);
});

test('only a submitted or an accepted record is filed', () => {
  expect(listMatchingStatuses(isFiled)).toEqual(['submitted', 'accepted']);
});

test('only a submitted record can be accepted', () => {
  expect(listMatchingStatuses(canAccept)).toEqual(['submitted']);
});

test('a report can be returned after its acceptance, and an officer update cannot', () => {
  expect(listMatchingStatuses(canReturn, 'pct_report')).toEqual(['submitted', 'accepted']);
  expect(listMatchingStatuses(canReturn, 'officer_update')).toEqual(['submitted']);
});

describe('assertTransition', () => {
  const submission = { id: 'report-1', status: 'submitted', version: 3 };

  test.each([3, undefined])('allows expectedVersion=%s for version 3', expectedVersion => {
    expect(() => assertTransition(submission, canAccept, expectedVersion)).not.toThrow();
  });

  test('throws version_conflict for a stale version', () => {
    expect(() => assertTransition(submission, canAccept, 2)).toThrow(
      expect.objectContaining({ code: 'version_conflict', existingId: 'report-1' }),
    );
  });

  test('throws invalid_status, not version_conflict, when both apply', () => {
    expect(() => assertTransition(submission, isEditable, 2)).toThrow(
      expect.objectContaining({ code: 'invalid_status' }),
    );
  });
});
