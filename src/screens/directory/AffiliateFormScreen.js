export const AffiliateFormScreen = () => null;
