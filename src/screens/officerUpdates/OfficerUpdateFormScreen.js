export const OfficerUpdateFormScreen = () => null;
