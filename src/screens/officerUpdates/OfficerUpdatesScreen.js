export const OfficerUpdatesScreen = () => null;
