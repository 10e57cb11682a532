export const authJobs = [];
