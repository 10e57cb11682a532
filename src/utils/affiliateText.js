/** Returns, for example, "Local 214". */
export function getAffiliateLabel(t, { type, number }) {
  return t(`common:affiliateLabel.${type}`, { number });
}
