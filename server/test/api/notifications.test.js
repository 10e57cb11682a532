import { beforeEach, describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../contract/enums.js';
import { createAffiliate, createUser, updateUserRow } from '../support/factories.js';
import { listQueuedMail } from '../support/queuedMail.js';
import { buildPctReport } from '../support/requestBodies.js';
import {
  clients,
  createSubmission,
  OFFICER_UPDATE,
  PCT_REPORT,
  REVIEW_COMMENT,
  setUpSubmissionTest,
} from '../support/submissions.js';

beforeEach(setUpSubmissionTest);

async function listRecipients(subjectPrefix) {
  const messages = await listQueuedMail();
  return messages
    .filter(message => message.subject.startsWith(subjectPrefix))
    .map(message => message.to.address);
}

describe('a draft that is ready for signature', () => {
  test('notifies only the active officers of its affiliate', async () => {
    const { affiliateId } = clients.officer;
    await createUser({ affiliateId, email: 'president@union.example' });
    await createUser({ affiliateId, email: 'inactive@union.example', active: false });
    await createUser({ affiliateId, email: 'clerk@union.example', role: 'staff' });
    await createUser({ email: 'other-local@union.example' });

    await createSubmission(PCT_REPORT, { status: 'draft' });

    expect(await listRecipients('Ready')).toEqual([
      'officer@union.example',
      'president@union.example',
    ]);
  });

  test('is described by its sender, month, affiliate and total', async () => {
    await createSubmission(PCT_REPORT, { status: 'draft', month: '2026-05-01' });

    const [message] = await listQueuedMail();
    expect(message.paragraphs[0]).toBe(
      'Sam Ortiz prepared the PCT report for May 2026 (Local 214). The total is $4,250.00.',
    );
  });

  test('is announced in each recipient’s language', async () => {
    await updateUserRow(clients.officer.user, { language: 'es' });
    await createUser({ affiliateId: clients.officer.affiliateId, language: 'fr' });

    await createSubmission(PCT_REPORT, { status: 'draft', month: '2026-05-01' });

    expect(await listQueuedMail()).toMatchObject([
      { language: 'es', subject: 'Listo para su firma: informe PCT de mayo de 2026 (Local 214)' },
      {
        language: 'fr',
        subject:
          'Prêt pour votre signature\u00A0: rapport de capitation pour mai 2026 (Section 214)',
      },
    ]);
  });

  test('does not notify the officer who saved it', async () => {
    await clients.officer.post('/pct-reports', buildPctReport({ status: 'draft' }));

    expect(await listQueuedMail()).toEqual([]);
  });

  test.each(['draft', 'returned'])(
    'has been announced once after staff edit a %s report',
    async status => {
      const { id, version } = await createSubmission(PCT_REPORT, { status });

      await clients.staff.put(`/pct-reports/${id}`, buildPctReport({ status: 'draft', version }));

      expect(await listRecipients('Ready')).toEqual(['officer@union.example']);
    },
  );

  test('is not announced again by a replayed request', async () => {
    const body = buildPctReport({ status: 'draft' });
    await clients.staff.post('/pct-reports', body, { 'Idempotency-Key': 'local-draft-1' });

    await clients.staff.post('/pct-reports', body, { 'Idempotency-Key': 'local-draft-1' });

    expect(await listQueuedMail()).toHaveLength(1);
  });
});

describe('a decision on a report that staff drafted and an officer signed', () => {
  let reportId;

  beforeEach(async () => {
    reportId = (await createSubmission(PCT_REPORT, { status: 'draft' })).id;
    await clients.officer.put(`/pct-reports/${reportId}`, buildPctReport({ version: 1 }));
  });

  function acceptReport() {
    return clients.admin.post(`/review/${reportId}/accept`);
  }

  test('notifies the author and the signer once, even if the request is repeated', async () => {
    await acceptReport();
    await acceptReport();

    expect(await listRecipients('Accepted')).toEqual([
      'officer@union.example',
      'staff@union.example',
    ]);
  });

  test('skips a deactivated signer', async () => {
    await updateUserRow(clients.officer.user, { active: false });

    await acceptReport();

    expect(await listRecipients('Accepted')).toEqual(['staff@union.example']);
  });

  test('skips an author who moved to another affiliate', async () => {
    await updateUserRow(clients.staff.user, { affiliateId: (await createAffiliate()).id });

    await acceptReport();

    expect(await listRecipients('Accepted')).toEqual(['officer@union.example']);
  });

  test('notifies a signer who became an admin', async () => {
    await updateUserRow(clients.officer.user, { role: 'admin', affiliateId: null });

    await acceptReport();

    expect(await listRecipients('Accepted')).toContain('officer@union.example');
  });
});

test('a return sends one message, with the comment, to an author who also signed', async () => {
  await createSubmission(OFFICER_UPDATE, { status: 'returned', personName: 'Chris Dubois' });

  expect(await listQueuedMail()).toMatchObject([
    {
      to: { name: 'Dana Walsh', address: 'officer@union.example' },
      subject: 'Returned: officer update for Chris Dubois (Local 214)',
      quotation: REVIEW_COMMENT,
    },
  ]);
});

test.each(['$t(nextStep.draft)', '{{affiliate}}', 'O’Neil & <Sons> $&'])(
  'the name %s stays literal text',
  async personName => {
    await createSubmission(OFFICER_UPDATE, { status: 'accepted', personName });

    const [message] = await listQueuedMail();
    expect(message.subject).toBe(`Accepted: officer update for ${personName} (Local 214)`);
  },
);

test.each(LANGUAGES)(
  'no message in language %s has an unresolved key or placeholder',
  async language => {
    await updateUserRow(clients.officer.user, { language });
    const monthByStatus = { draft: '2026-03-01', returned: '2026-04-01', accepted: '2026-05-01' };
    for (const [status, month] of Object.entries(monthByStatus)) {
      await createSubmission(PCT_REPORT, { status, month });
      await createSubmission(OFFICER_UPDATE, { status });
    }

    const messages = await listQueuedMail();

    expect(messages).toHaveLength(6);
    expect(JSON.stringify(messages)).not.toMatch(/\{\{|pct_report|officer_update|nextStep/);
  },
);
