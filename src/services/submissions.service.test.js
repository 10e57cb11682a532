import { createSubmissionsService } from './submissions.service';

test.each([
  { kind: 'pct_report', serverId: null, method: 'post', url: '/pct-reports' },
  { kind: 'pct_report', serverId: 'r1', method: 'put', url: '/pct-reports/r1' },
  { kind: 'officer_update', serverId: null, method: 'post', url: '/officer-updates' },
  { kind: 'officer_update', serverId: 'u1', method: 'put', url: '/officer-updates/u1' },
])('$method $url carries the localId as its idempotency key', ({ kind, serverId, method, url }) => {
  const fetchBody = jest.fn();
  const data = { status: 'submitted' };

  createSubmissionsService({ fetchBody }).sendDraft({
    kind,
    serverId,
    localId: 'draft-1',
    requestBody: data,
  });

  expect(fetchBody).toHaveBeenCalledWith({
    method,
    url,
    data,
    headers: { 'Idempotency-Key': 'draft-1' },
  });
});
