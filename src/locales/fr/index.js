import auth from './auth.json';
import common from './common.json';
import directory from './directory.json';
import drafts from './drafts.json';
import errors from './errors.json';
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
import validation from './validation.json';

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
