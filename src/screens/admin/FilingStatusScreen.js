export const FilingStatusScreen = () => null;
