export const AffiliateDetailScreen = () => null;
