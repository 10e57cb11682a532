import { getAffiliateLabel } from '../../utils/affiliateText';

/** Returns, for example, "Local 214", or "The International" for an administrator. */
export function getUserAffiliateLabel(t, { affiliate }) {
  return affiliate ? getAffiliateLabel(t, affiliate) : t('common:international');
}
