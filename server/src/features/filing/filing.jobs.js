export const filingJobs = [];
