export const filingRoutes = [];
