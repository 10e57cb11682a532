export const AdminOverview = () => null;
