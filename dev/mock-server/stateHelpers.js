// Lets a test arrange the store without HTTP requests. `accountName` is a key of accounts.json.
import { getPreviousMonth } from '../../server/contract/dates.js';
import { hasPermission } from '../../server/contract/permissions.js';
import { buildOfficerUpdate, buildPctReport } from '../../server/test/support/requestBodies.js';
import accounts from '../accounts.json' with { type: 'json' };
import { getCurrentDate } from './queries.js';
import { createSession } from './routes/auth.routes.js';
import { acceptSubmission, returnSubmission, saveSubmission } from './submissions.js';

function buildDefaultBody(actor, kind) {
  const status = hasPermission(actor, 'submissions.submit') ? 'submitted' : 'draft';
  return kind === 'pct_report'
    ? buildPctReport({ status, month: getPreviousMonth(getCurrentDate()) })
    : buildOfficerUpdate({ status, effectiveDate: getCurrentDate() });
}

export function createStateHelpers(store) {
  const getUser = accountName =>
    store.users.find(user => user.email === accounts[accountName].email);

  return {
    getUser,
    createSession: accountName => createSession(store, getUser(accountName)),
    expireAccessTokens() {
      for (const session of store.sessions) {
        session.accessToken = null;
      }
    },
    /** `body` overrides a valid request body. Returns the stored record. */
    addSubmission(accountName, kind, body) {
      const actor = getUser(accountName);
      return saveSubmission({ store, actor }, kind, {
        body: { ...buildDefaultBody(actor, kind), ...body },
      });
    },
    /** @param {{ status: 'accepted' } | { status: 'returned', comment: string }} decision */
    reviewSubmission(id, decision) {
      const context = { store, actor: getUser('admin') };
      if (decision.status === 'accepted') {
        return acceptSubmission(context, id, decision);
      }
      if (decision.status === 'returned' && decision.comment) {
        return returnSubmission(context, id, decision);
      }
      throw new RangeError(
        `decision=${JSON.stringify(decision)} needs status "accepted", or "returned" with a comment`,
      );
    },
  };
}
