export const UserFormScreen = () => null;
