// Converts between the officer update form's raw values and an update.
import * as v from 'valibot';
import { CHANGE_TYPES, STANDARD_OFFICER_TITLES } from '../../server/contract/enums';
import { dateSchema } from '../../server/contract/fields';
import {
  assertOutgoingPosition,
  assertPositionOpen,
  createOfficerUpdateInputSchema,
  hasIncomingOfficer,
  hasOutgoingOfficer,
  isSameTitle,
} from '../../server/contract/officerUpdates';
import { signaturePayloadEntries, UNSIGNED_VALUES } from './signatureValues';

/** The `titleOption` with which `title` is free text. Any other option is the title itself. */
export const CUSTOM_TITLE_OPTION = '__custom__';

export const officerUpdatePayloadSchema = v.object({
  affiliateId: v.nullable(v.string()),
  changeType: v.picklist(CHANGE_TYPES),
  titleOption: v.string(),
  title: v.string(),
  positionId: v.nullable(v.string()),
  // A copy, because the directory holds current positions only.
  position: v.nullable(v.looseObject({ personName: v.string(), startDate: dateSchema })),
  personName: v.string(),
  // The typed name of the incoming officer, while `personName` names a removed one.
  hiddenIncomingName: v.nullable(v.string()),
  // Not `dateSchema`: a draft also stores a picked year that is out of range.
  effectiveDate: v.pipe(v.string(), v.isoDate()),
  contactPhone: v.string(),
  contactEmail: v.string(),
  reason: v.string(),
  ...signaturePayloadEntries,
});

/** Returns the values that depend on `values.changeType` and on `position`, which can be null. */
export function buildPositionValues(values, position) {
  const incomingName = values.hiddenIncomingName ?? values.personName;
  const isRemoval = !hasIncomingOfficer(values.changeType);
  return {
    positionId: position?.id ?? null,
    position,
    personName: isRemoval ? (position?.personName ?? '') : incomingName,
    hiddenIncomingName: isRemoval ? incomingName : null,
  };
}

export function createOfficerUpdateValues({
  affiliateId,
  effectiveDate,
  changeType = 'replace',
  position = null,
  title = position?.title ?? '',
}) {
  return {
    affiliateId,
    changeType,
    titleOption: title,
    title,
    ...buildPositionValues({ changeType, personName: '' }, position),
    effectiveDate,
    contactPhone: '',
    contactEmail: '',
    reason: '',
    ...UNSIGNED_VALUES,
  };
}

/** @param {import('./apiTypes').OfficerUpdateSummary} update */
export function convertUpdateToValues(update) {
  const { title, position, personName, contactPhone, contactEmail, reason } = update;
  const isListedTitle = STANDARD_OFFICER_TITLES.includes(title) || title === position?.title;
  return {
    ...createOfficerUpdateValues(update),
    titleOption: isListedTitle ? title : CUSTOM_TITLE_OPTION,
    personName,
    contactPhone: contactPhone ?? '',
    contactEmail: contactEmail ?? '',
    reason,
  };
}

/** Returns the standard titles, the other titles of `positions`, and the option for free text. */
export function listTitleOptions(positions, selectedOption) {
  const titles = [...STANDARD_OFFICER_TITLES, ...positions.map(position => position.title)];
  return [...new Set([...titles, selectedOption, CUSTOM_TITLE_OPTION])].filter(Boolean);
}

/** A standard title is translated and ranked only in its exact spelling. */
function normalizeTitle(text) {
  return STANDARD_OFFICER_TITLES.find(title => isSameTitle(title, text)) ?? text.trim();
}

export function filterPositionsByTitle(positions, title) {
  return positions.filter(position => isSameTitle(position.title, title));
}

/** Returns the position with `title` if exactly one has it, and otherwise null. */
export function findUniquePosition(positions, title) {
  const matchingPositions = filterPositionsByTitle(positions, title);
  return matchingPositions.length === 1 ? matchingPositions[0] : null;
}

function catchError(assertRule) {
  try {
    assertRule();
    return null;
  } catch (error) {
    return error;
  }
}

/** Returns true if the server would refuse to end `position` on `effectiveDate`. */
export function hasTermEnded(position, effectiveDate) {
  return catchError(() => assertPositionOpen(position, effectiveDate)) !== null;
}

/** The input schema leaves `titleOption` and `position` out of the request body. */
function buildUpdateContent(values) {
  const { affiliateId, changeType, titleOption, positionId, position, effectiveDate } = values;
  return {
    affiliateId,
    changeType,
    titleOption,
    title: normalizeTitle(values.title),
    personName: values.personName.trim(),
    effectiveDate,
    reason: values.reason.trim(),
    ...(hasOutgoingOfficer(changeType) && {
      positionId,
      // A signature covers this object's JSON, so its keys need a fixed order.
      position: position && {
        affiliateId: position.affiliateId,
        personName: position.personName,
        startDate: position.startDate,
      },
    }),
    ...(hasIncomingOfficer(changeType) && {
      contactPhone: values.contactPhone.trim(),
      contactEmail: values.contactEmail.trim(),
    }),
  };
}

function findReferenceErrors(content) {
  const { changeType, titleOption, title, position } = content;
  // The form offers only the holders of the chosen title, so the draft does not store it twice.
  const outgoingPosition = position && { ...position, title };
  return {
    ...(!titleOption && !title && { titleOption: 'required' }),
    ...(hasOutgoingOfficer(changeType) &&
      catchError(() => assertOutgoingPosition(outgoingPosition, content))?.fieldErrors),
  };
}

/** @type {import('./submissionValidation').FormRules} */
export const officerUpdateFormRules = {
  buildContent: buildUpdateContent,
  createInputSchema: createOfficerUpdateInputSchema,
  findReferenceErrors,
};
