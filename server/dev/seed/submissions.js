// Generates the columns and audit events that a submission gets from a sequence of actions.
import { faker } from '@faker-js/faker/locale/en';
import { subMinutes } from 'date-fns/subMinutes';
import { addDays } from '../../contract/dates.js';
import { generateSignature } from './signatures.js';
import { generateTimestamp } from './timestamps.js';

/** The shortest sequence of audit actions that leads to each status. */
export const ACTIONS_BY_STATUS = {
  draft: ['drafted'],
  submitted: ['submitted'],
  returned: ['submitted', 'returned'],
  accepted: ['submitted', 'accepted'],
};

const ROLE_BY_ACTION = {
  drafted: 'staff',
  submitted: 'officer',
  returned: 'admin',
  accepted: 'admin',
};

function generateStatusColumns(action, { actor, timestamp, returnComment }) {
  if (action === 'submitted') {
    return {
      status: 'submitted',
      reviewComment: null,
      signatureSvg: generateSignature(actor.fullName),
      signerId: actor.id,
      signerName: actor.fullName,
      signerEmail: actor.email,
      signedAt: subMinutes(timestamp, 1),
      submittedAt: timestamp,
    };
  }
  return {
    status: action === 'drafted' ? 'draft' : action,
    reviewComment: action === 'returned' ? returnComment : null,
  };
}

/**
 * Returns a submission of `kind` with `content` and its `auditEvents`. The `actions` occur on
 * consecutive days that end on `lastActionDate`, each by the user in `local.actorByRole`.
 */
export function generateSubmission({
  kind,
  local,
  content,
  actions,
  lastActionDate,
  returnComment,
}) {
  const getActor = action => local.actorByRole[ROLE_BY_ACTION[action]];
  const submission = {
    ...content,
    id: faker.string.uuid(),
    affiliateId: local.id,
    authorId: getActor(actions[0]).id,
  };
  const auditEvents = [];
  for (const [index, action] of actions.entries()) {
    const actor = getActor(action);
    const version = index + 1;
    const timestamp = generateTimestamp(addDays(lastActionDate, version - actions.length));
    const statusColumns = generateStatusColumns(action, { actor, timestamp, returnComment });
    Object.assign(submission, statusColumns, { version, updatedAt: timestamp });
    auditEvents.push({
      entityType: kind,
      entityId: submission.id,
      action,
      actorId: actor.id,
      actorName: actor.fullName,
      comment: submission.reviewComment,
      details: actor.role === 'admin' ? null : { ...submission },
      createdAt: timestamp,
    });
  }
  return { ...submission, createdAt: auditEvents[0].createdAt, auditEvents };
}
