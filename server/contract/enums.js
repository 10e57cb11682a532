export const ROLES = ['officer', 'staff', 'admin'];
export const USER_STATUSES = ['active', 'invited', 'inactive'];
export const LANGUAGES = ['en', 'es', 'fr'];
export const AFFILIATE_TYPES = ['local', 'district_council'];
export const MEMBER_STATUSES = ['active', 'suspended', 'retired', 'withdrawn'];
export const PCT_CATEGORIES = ['full', 'reduced', 'apprentice', 'retiree'];
export const CHANGE_TYPES = ['add', 'remove', 'replace'];
export const SUBMISSION_KINDS = ['pct_report', 'officer_update'];
export const SUBMISSION_STATUSES = ['draft', 'submitted', 'accepted', 'returned'];
export const FILING_STATUSES = ['missing', 'returned', 'submitted', 'accepted'];

/** In order of rank. Titles are stored in English; any other text is also a valid title. */
export const STANDARD_OFFICER_TITLES = [
  'Business Manager',
  'Secretary-Treasurer',
  'President',
  'Vice President',
  'Recording Secretary',
  'Sergeant-at-Arms',
  'Executive Board',
  'Auditor',
  'Trustee',
  'Delegate',
];
