import * as v from 'valibot';
import { getPreviousMonth } from './dates.js';
import { AFFILIATE_TYPES, STANDARD_OFFICER_TITLES } from './enums.js';
import {
  createLineSchema,
  createTextSchema,
  idSchema,
  monthSchema,
  nameSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  requireText,
} from './fields.js';
import { MAX_ADDRESS_LENGTH, MAX_AFFILIATE_NUMBER_LENGTH } from './limits.js';

export const affiliateNumberSchema = requireText(createLineSchema(MAX_AFFILIATE_NUMBER_LENGTH));

export const addressSchema = requireText(createTextSchema(MAX_ADDRESS_LENGTH));

export const affiliateInputSchema = v.pipe(
  v.object({
    number: affiliateNumberSchema,
    name: nameSchema,
    type: v.picklist(AFFILIATE_TYPES, 'required'),
    parentCouncilId: v.nullish(idSchema, null),
    address: addressSchema,
    phone: optionalPhoneSchema,
    email: optionalEmailSchema,
    firstPctMonth: v.nullish(monthSchema),
  }),
  v.forward(
    v.partialCheck(
      [['type'], ['parentCouncilId']],
      ({ type, parentCouncilId }) => type === 'local' || parentCouncilId === null,
      'parent_council_invalid',
    ),
    ['parentCouncilId'],
  ),
  v.description(
    'Only a local has a `parentCouncilId`. A null `firstPctMonth` means that no report is owed; ' +
      'an omitted one takes the default on POST and is unchanged on PUT.',
  ),
);

/** Returns the first month owed by an affiliate of `type` that is created on `currentDate`. */
export function getDefaultFirstPctMonth(type, currentDate) {
  return type === 'local' ? getPreviousMonth(currentDate) : null;
}

function getTitleRank(title) {
  const rank = STANDARD_OFFICER_TITLES.indexOf(title);
  return rank === -1 ? STANDARD_OFFICER_TITLES.length : rank;
}

/** Orders officer positions by the rank of their title. Nonstandard titles come last. */
export function compareByTitleRank(a, b) {
  return getTitleRank(a.title) - getTitleRank(b.title);
}
