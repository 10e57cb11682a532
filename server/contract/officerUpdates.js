import * as v from 'valibot';
import { subtractOneYear } from './dates.js';
import { CHANGE_TYPES } from './enums.js';
import { ApiError, createFieldError } from './errors.js';
import {
  createLineSchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  requireText,
} from './fields.js';
import { MAX_NAME_LENGTH } from './limits.js';
import { signatureRequiredCheck, submissionInputEntries } from './submissions.js';

export const officerTitleSchema = requireText(createLineSchema(MAX_NAME_LENGTH));

export function isSameTitle(a, b) {
  return a.trim().toLowerCase() === b.trim().toLowerCase();
}

export function hasOutgoingOfficer(changeType) {
  return changeType === 'remove' || changeType === 'replace';
}

export function hasIncomingOfficer(changeType) {
  return changeType === 'add' || changeType === 'replace';
}

const positionRequiredCheck = v.forward(
  v.partialCheck(
    [['changeType'], ['positionId']],
    ({ changeType, positionId }) => !hasOutgoingOfficer(changeType) || Boolean(positionId),
    'position_required',
  ),
  ['positionId'],
);

/** Returns the schema of an officer update request that is made on `currentDate`. */
export function createOfficerUpdateInputSchema(currentDate) {
  return v.pipe(
    v.object({
      ...submissionInputEntries,
      changeType: v.picklist(CHANGE_TYPES, 'required'),
      title: officerTitleSchema,
      positionId: v.nullish(idSchema),
      personName: nameSchema,
      effectiveDate: v.pipe(
        dateSchema,
        v.check(date => date >= subtractOneYear(currentDate), 'effective_date_too_old'),
      ),
      contactPhone: optionalPhoneSchema,
      contactEmail: optionalEmailSchema,
      reason: requireText(noteSchema),
    }),
    positionRequiredCheck,
    signatureRequiredCheck,
    v.description(
      '`remove` and `replace` require `positionId`. `effectiveDate` is at most one year in the ' +
        'past. Status `submitted` requires `signatureSvg`.',
    ),
  );
}

/** Throws `validation_failed` unless the update can name `position` as its outgoing officer. */
export function assertOutgoingPosition(position, update) {
  const { affiliateId, changeType, title, personName, effectiveDate } = update;
  if (position?.affiliateId !== affiliateId) {
    throw createFieldError('positionId', 'position_required');
  }
  if (effectiveDate < position.startDate) {
    throw createFieldError('effectiveDate', 'effective_date_before_start');
  }
  // Otherwise the signed record would name one position and end another.
  if (changeType === 'remove' && personName !== position.personName) {
    throw createFieldError('personName', 'invalid');
  }
  if (changeType === 'remove' && !isSameTitle(title, position.title)) {
    throw createFieldError('title', 'invalid');
  }
}

/**
 * Throws `position_ended` if an accepted update already ends `position`, or if its term ends
 * before `effectiveDate`.
 */
export function assertPositionOpen(position, effectiveDate) {
  if (position.endedByUpdate || (position.endDate !== null && position.endDate < effectiveDate)) {
    throw new ApiError('position_ended');
  }
}
