export const MemberDetailScreen = () => null;
