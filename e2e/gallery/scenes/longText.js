import { defineScenes } from '../defineScenes.js';
import { openOldestSubmission } from './review.js';

const LONG_NAME = 'Maximiliana-Guadalupe Featherstonehaugh de la Cruz-Wojciechowski';
const LONG_PARAGRAPH =
  'The count includes the members who transferred from the merged local in the middle of the ' +
  'month, and the trustees have asked that it be checked against the dues ledger once more.';

const LONG_VALUE_BY_KEY = {
  fullName: LONG_NAME,
  personName: LONG_NAME,
  authorName: LONG_NAME,
  actorName: LONG_NAME,
  signerName: LONG_NAME,
  lastName: 'Featherstonehaugh de la Cruz-Wojciechowski',
  name: 'Greater Metropolitan Heavy, Highway, Tunnel and Environmental Remediation Laborers',
  email: 'maximiliana.featherstonehaugh@metropolitan-laborers.example',
  classification: 'Journey worker, hazardous materials and tunnel construction',
  comment: LONG_PARAGRAPH,
  reviewComment: LONG_PARAGRAPH,
  reason: LONG_PARAGRAPH,
  adjustmentNote: LONG_PARAGRAPH,
  totalCents: 123_456_789_00,
};

function signInWithLongText(app, accountName) {
  const replaceValue = (key, value) => value && (LONG_VALUE_BY_KEY[key] ?? value);
  app.api.rewriteResponses(/^GET |login/, body => JSON.parse(JSON.stringify(body), replaceValue));
  return app.signIn(accountName);
}

function defineLongTextScenes(arrangeByScreen) {
  return Object.entries(arrangeByScreen).flatMap(([screen, longText]) =>
    defineScenes(screen, { longText }),
  );
}

const officerFlow = {
  name: 'long text',
  isStateFlow: true,
  scenes: defineLongTextScenes({
    Home: app => signInWithLongText(app, 'officer'),
    OfficerUpdateForm: app => app.tapButton('submissions:returnedTitle'),
    OfficerUpdates: app => app.openFeature('officerUpdates'),
    PctReports: app => app.openFeature('pctReports'),
    PctReportForm: app => app.tapButton('submissions:status.returned'),
    async Members(app) {
      await app.openFeature('members');
      await app.fillSearch('mar');
    },
    MemberDetail: app => app.tapRow(/Wojciechowski/),
    Users: app => app.openFeature('users'),
    UserDetail: app => app.tapRow(LONG_NAME),
    UserForm: app => app.tapButton('common:edit'),
    Settings: app => app.openFeature('settings'),
  }),
};

const adminFlow = {
  name: 'long text for an administrator',
  isStateFlow: true,
  scenes: defineLongTextScenes({
    async Directory(app) {
      await signInWithLongText(app, 'admin');
      await app.openFeature('directory');
    },
    AffiliateDetail: app => app.tapRow(/^Local \d/),
    AffiliateForm: app => app.tapButton('directory:editAffiliate'),
    FilingStatus: app => app.openFeature('filingStatus'),
    ReviewQueue: app => app.openFeature('reviewQueue'),
    SubmissionDetail: app => openOldestSubmission(app, 'officer_update'),
  }),
};

export const LONG_TEXT_FLOWS = [officerFlow, adminFlow];
