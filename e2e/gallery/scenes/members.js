import {
  defineLoadStates,
  defineNextPageStates,
  defineRefreshStates,
  defineScenes,
} from '../defineScenes.js';

const MEMBER_LIST_PATTERN = /GET \/members\?/;
const MEMBER_PATTERN = /GET \/members\//;

async function openMember(app) {
  await app.fillSearch('2140146');
  await app.waitUntilIdle();
  await app.tapRow('José Martínez');
}

// The load states look alike on every screen, so every variant shows those of this one.
const searchFlow = {
  name: 'members',
  accountName: 'officer',
  scenes: [
    ...defineScenes('Members', {
      empty: app => app.openFeature('members'),
      ...defineLoadStates(MEMBER_LIST_PATTERN, app => app.fillSearch('ma')),
      ...defineNextPageStates(MEMBER_LIST_PATTERN),
      noMatches: app => app.fillSearch('zzz'),
      content: app => app.fillSearch('mar'),
      statusSheet: app => app.tapButton('members:status.any'),
      async duesSheet(app) {
        await app.closeSheet();
        await app.tapButton('members:paidThrough');
      },
      filtered: app => app.tapOption('members:duesFilter.paidBefore.label'),
      monthSheet: app => app.tapButtonByPrefix('members:duesFilter.asOfMonth'),
    }),
    ...defineScenes('MemberDetail', {
      async content(app) {
        await app.closeSheet();
        await app.openFeature('members');
        await openMember(app);
      },
    }),
  ],
};

const stateFlow = {
  name: 'members states',
  accountName: 'officer',
  isStateFlow: true,
  scenes: [
    ...defineScenes('Members', {
      async searching(app) {
        await app.openFeature('members');
        await app.fillSearch('ma');
        await app.waitUntilIdle();
        app.api.holdRequests(MEMBER_LIST_PATTERN);
        await app.fillSearch('mar');
      },
      searchError: app => app.api.failHeldRequests(),
      ...defineRefreshStates(MEMBER_LIST_PATTERN),
    }),
    ...defineScenes('MemberDetail', {
      ...defineLoadStates(MEMBER_PATTERN, openMember),
      async empty(app) {
        const emptyFields = { phone: null, email: null, duesPayments: [] };
        app.api.rewriteResponses(MEMBER_PATTERN, member => ({ ...member, ...emptyFields }));
        await app.refreshQueries();
      },
      ...defineRefreshStates(MEMBER_PATTERN),
    }),
  ],
};

export const MEMBER_FLOWS = [searchFlow, stateFlow];
