export const signedRecordRoutes = [];
