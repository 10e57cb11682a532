import { getDraftResolution } from './draftResolution';

const buildFailedDraft = code => ({ affiliateId: 'local-214', lastErrorDetails: { code } });

test.each([
  ['draft', 'local-214', true],
  ['returned', 'local-214', true],
  ['submitted', 'local-214', false],
  ['accepted', 'local-214', false],
  ['draft', 'local-88', false],
])('a %s record of %s gives canChooseVersion=%s', (status, affiliateId, canChooseVersion) => {
  const draft = buildFailedDraft('idempotency_conflict');

  expect(getDraftResolution(draft, { status, affiliateId })).toMatchObject({ canChooseVersion });
});

test.each(['not_found', 'invalid_status', 'version_conflict', 'idempotency_conflict'])(
  'after %s the values need a new record',
  code => {
    expect(getDraftResolution(buildFailedDraft(code)).needsNewRecord).toBe(true);
  },
);

// An earlier attempt may have committed, so these keep the idempotency key.
test.each(['validation_failed', 'rates_changed', 'duplicate_month', 'forbidden', 'unexpected'])(
  'after %s the same draft is edited and sent again',
  code => {
    expect(getDraftResolution(buildFailedDraft(code))).toEqual({
      canChooseVersion: false,
      needsNewRecord: false,
    });
  },
);
