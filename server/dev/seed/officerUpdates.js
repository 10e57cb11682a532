import { faker } from '@faker-js/faker/locale/en';
import { addDays } from '../../contract/dates.js';
import { hasIncomingOfficer, hasOutgoingOfficer } from '../../contract/officerUpdates.js';
import { OFFICER_UPDATES_BY_LOCAL } from './data/officerUpdates.js';
import { buildEmail, generatePhone } from './people.js';
import { ACTIONS_BY_STATUS, generateSubmission } from './submissions.js';

const REPORTING_DELAY_DAYS = 5;

function generateOfficerUpdate(local, definition, currentDate) {
  const { status, ageDays, changeType, title, personName, reason, returnComment } = definition;
  const lastActionDate = addDays(currentDate, -ageDays);
  const position = local.officers.find(officer => officer.title === title);
  const isIncoming = hasIncomingOfficer(changeType);
  return generateSubmission({
    kind: 'officer_update',
    local,
    content: {
      changeType,
      title,
      positionId: hasOutgoingOfficer(changeType) ? position.id : null,
      personName: isIncoming ? personName : position.personName,
      effectiveDate: addDays(lastActionDate, -REPORTING_DELAY_DAYS),
      contactPhone: isIncoming ? generatePhone(local.areaCode) : null,
      contactEmail: isIncoming ? buildEmail(personName, local.domain) : null,
      reason,
    },
    actions: ACTIONS_BY_STATUS[status],
    lastActionDate,
    returnComment,
  });
}

export function generateOfficerUpdates(local, currentDate) {
  const definitions = OFFICER_UPDATES_BY_LOCAL[local.number] ?? [];
  return definitions.map(definition => generateOfficerUpdate(local, definition, currentDate));
}

/** Returns `positions` as the accepted ones of `updates` leave them. */
export function applyAcceptedUpdates(positions, updates) {
  const acceptedUpdates = updates.filter(update => update.status === 'accepted');
  const existingPositions = positions.map(position => ({
    ...position,
    endDate:
      acceptedUpdates.find(update => update.positionId === position.id)?.effectiveDate ?? null,
  }));
  const addedPositions = acceptedUpdates
    .filter(update => hasIncomingOfficer(update.changeType))
    .map(({ affiliateId, title, personName, contactPhone, contactEmail, effectiveDate }) => ({
      id: faker.string.uuid(),
      affiliateId,
      title,
      personName,
      phone: contactPhone,
      email: contactEmail,
      startDate: effectiveDate,
      endDate: null,
    }));
  return [...existingPositions, ...addedPositions];
}
