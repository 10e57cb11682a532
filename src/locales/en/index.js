import { ERROR_CATALOG } from '../../../server/contract/errors';
import { FIELD_MESSAGES as validation } from '../../../server/contract/validation';
import auth from './auth.json';
import common from './common.json';
import directory from './directory.json';
import drafts from './drafts.json';
import filing from './filing.json';
import home from './home.json';
import members from './members.json';
import officerUpdates from './officerUpdates.json';
import pct from './pct.json';
import rates from './rates.json';
import review from './review.json';
import settings from './settings.json';
import submissions from './submissions.json';
import ui from './ui.json';
import users from './users.json';

const errors = Object.fromEntries(
  Object.entries(ERROR_CATALOG).map(([code, { message }]) => [code, message]),
);

export default {
  auth,
  common,
  directory,
  drafts,
  errors,
  filing,
  home,
  members,
  officerUpdates,
  pct,
  rates,
  review,
  settings,
  submissions,
  ui,
  users,
  validation,
};
