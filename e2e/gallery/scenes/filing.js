import { defineListStates, defineScenes } from '../defineScenes.js';

const FILING_STATUS_PATTERN = /GET \/pct-filing-status/;

const adminFlow = {
  name: 'filing status',
  accountName: 'admin',
  scenes: defineScenes('FilingStatus', {
    async content(app) {
      await app.openFeature('filingStatus');
      await app.tapButton('filing:previousMonth');
    },
    filed: app => app.tapOption('filing:groups.filed'),
    monthSheet: app => app.tapRow(/ \d{4}$/),
  }),
};

const stateFlow = {
  name: 'filing status states',
  isStateFlow: true,
  scenes: defineScenes('FilingStatus', {
    ...defineListStates(FILING_STATUS_PATTERN, async app => {
      await app.signIn('admin');
      await app.openFeature('filingStatus');
    }),
    async noMatches(app) {
      app.api.rewriteResponses(FILING_STATUS_PATTERN, body => ({
        ...body,
        countByStatus: { ...body.countByStatus, missing: 0 },
        items: body.items.filter(item => item.status !== 'missing'),
      }));
      await app.refreshQueries();
    },
  }),
};

export const FILING_FLOWS = [adminFlow, stateFlow];
