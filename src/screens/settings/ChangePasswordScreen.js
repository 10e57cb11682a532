export const ChangePasswordScreen = () => null;
