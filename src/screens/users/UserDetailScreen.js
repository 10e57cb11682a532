export const UserDetailScreen = () => null;
