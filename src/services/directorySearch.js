// Sorts and searches the directory on the device. Intl.Collator and localeCompare are slow on
// Hermes, so both compare precomputed keys.
import { MAX_AFFILIATE_NUMBER_LENGTH } from '../../server/contract/limits';
import { normalizeSearchText, splitSearchTerms } from '../utils/searchText';

/**
 * `officer` is set if the affiliate matches only through that officer's name.
 * @typedef {{
 *   affiliate: import('./apiTypes').Affiliate,
 *   officer?: import('./apiTypes').OfficerPosition,
 * }} AffiliateMatch
 */

/** Returns a function that calls `computeResult` once per array of affiliates, on first use. */
function memoizeByDirectory(computeResult) {
  const resultByAffiliates = new WeakMap();
  return affiliates => {
    if (!resultByAffiliates.has(affiliates)) {
      resultByAffiliates.set(affiliates, computeResult(affiliates));
    }
    return resultByAffiliates.get(affiliates);
  };
}

// Zero padding makes string order the natural order: 9, 10, 10A, 214.
function buildSortKey({ number, type }) {
  const padDigits = digits => digits.padStart(MAX_AFFILIATE_NUMBER_LENGTH, '0');
  return `${number.toLowerCase().replace(/\d+/g, padDigits)} ${type}`;
}

function sortByNumber(affiliates) {
  return affiliates
    .map(affiliate => ({ affiliate, sortKey: buildSortKey(affiliate) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : Number(a.sortKey > b.sortKey)))
    .map(({ affiliate }) => affiliate);
}

// One line for the affiliate and one per officer, normalized in a single pass.
function buildIndexEntry(affiliate) {
  const { number, name, officers } = affiliate;
  const lines = [`${number} ${name}`, ...officers.map(officer => officer.personName)];
  const fullText = normalizeSearchText(lines.join('\n'));
  const lineKeys = fullText.split('\n');
  return { affiliate, fullText, affiliateKey: lineKeys[0], officerKeys: lineKeys.slice(1) };
}

const getSortedAffiliates = memoizeByDirectory(sortByNumber);

const getSearchIndex = memoizeByDirectory(affiliates =>
  getSortedAffiliates(affiliates).map(buildIndexEntry),
);

const getAffiliateByIdMap = memoizeByDirectory(
  affiliates => new Map(affiliates.map(affiliate => [affiliate.id, affiliate])),
);

function includesAllTerms(text, terms) {
  return terms.every(term => text.includes(term));
}

function matchIndexEntry({ affiliate, fullText, affiliateKey, officerKeys }, terms) {
  if (!includesAllTerms(fullText, terms)) {
    return null;
  }
  const officerTerms = terms.filter(term => !affiliateKey.includes(term));
  if (officerTerms.length === 0) {
    return { affiliate };
  }
  const officerIndex = officerKeys.findIndex(key => includesAllTerms(key, officerTerms));
  return officerIndex === -1 ? null : { affiliate, officer: affiliate.officers[officerIndex] };
}

function omitKeywords(terms, keywordText) {
  const keywords = splitSearchTerms(keywordText);
  return terms.filter(term => !keywords.some(keyword => keyword.startsWith(term)));
}

/**
 * Each term of `searchText` must start a word of `keywordsByType[affiliate.type]` ("local 214"),
 * or occur in the number, the name or one officer's name.
 * @returns {AffiliateMatch[]} In natural number order.
 */
export function searchAffiliates(affiliates, searchText, keywordsByType) {
  if (searchText.trim() === '') {
    return getSortedAffiliates(affiliates).map(affiliate => ({ affiliate }));
  }
  const terms = splitSearchTerms(searchText);
  if (terms.length === 0) {
    return [];
  }
  const termsByType = {
    local: omitKeywords(terms, keywordsByType.local),
    district_council: omitKeywords(terms, keywordsByType.district_council),
  };
  return getSearchIndex(affiliates)
    .map(entry => matchIndexEntry(entry, termsByType[entry.affiliate.type]))
    .filter(Boolean);
}

/** Does the work that the first search of `affiliates` would otherwise do. */
export function prepareSearchIndex(affiliates) {
  getSearchIndex(affiliates);
}

export function findAffiliate(affiliates, affiliateId) {
  return getAffiliateByIdMap(affiliates).get(affiliateId);
}

/** Returns the locals of the council `councilId`, in natural number order. */
export function listCouncilLocals(affiliates, councilId) {
  return sortByNumber(affiliates.filter(affiliate => affiliate.parentCouncilId === councilId));
}
