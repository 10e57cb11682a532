export const OfficerUpdateContent = () => null;
