import { affiliateRoutes } from './features/affiliates/affiliates.routes.js';
import { authRoutes } from './features/auth/auth.routes.js';
import { filingRoutes } from './features/filing/filing.routes.js';
import { healthRoutes } from './features/health/health.routes.js';
import { memberRoutes } from './features/members/members.routes.js';
import { officerUpdateRoutes } from './features/officerUpdates/officerUpdates.routes.js';
import { passwordRoutes } from './features/passwords/passwords.routes.js';
import { pctRateRoutes } from './features/pctRates/pctRates.routes.js';
import { pctReportRoutes } from './features/pctReports/pctReports.routes.js';
import { reviewRoutes } from './features/review/review.routes.js';
import { signedRecordRoutes } from './features/signedRecords/signedRecords.routes.js';
import { userRoutes } from './features/users/users.routes.js';

/** @type {import('./http/router.js').Route[]} */
export const routes = [
  ...healthRoutes,
  ...authRoutes,
  ...passwordRoutes,
  ...userRoutes,
  ...affiliateRoutes,
  ...memberRoutes,
  ...pctRateRoutes,
  ...pctReportRoutes,
  ...officerUpdateRoutes,
  ...reviewRoutes,
  ...signedRecordRoutes,
  ...filingRoutes,
];
