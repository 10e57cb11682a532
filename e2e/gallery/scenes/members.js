import {
  defineLoadStates,
  defineNextPageStates,
  defineRefreshStates,
  defineScenes,
} from '../defineScenes.js';

const MEMBER_LIST = /GET \/members\?/;
const MEMBER = /GET \/members\//;

async function openMember(app) {
  await app.fillSearch('2140146');
  await app.waitUntilIdle();
  await app.tapRow('José Martínez');
}

// The load states look alike on every screen, so every variant shows those of this one.
const searchWalk = {
  name: 'members',
  accountName: 'officer',
  scenes: [
    ...defineScenes('Members', {
      empty: app => app.openFeature('members'),
      ...defineLoadStates(MEMBER_LIST, app => app.fillSearch('ma')),
      ...defineNextPageStates(MEMBER_LIST),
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

const stateWalk = {
  name: 'members states',
  accountName: 'officer',
  isStateWalk: true,
  scenes: [
    ...defineScenes('Members', {
      async searching(app) {
        await app.openFeature('members');
        await app.fillSearch('ma');
        await app.waitUntilIdle();
        app.api.holdRequests(MEMBER_LIST);
        await app.fillSearch('mar');
      },
      searchError: app => app.api.failHeldRequests(),
      ...defineRefreshStates(MEMBER_LIST),
    }),
    ...defineScenes('MemberDetail', {
      ...defineLoadStates(MEMBER, openMember),
      async empty(app) {
        const emptyFields = { phone: null, email: null, duesPayments: [] };
        app.api.rewriteResponses(MEMBER, member => ({ ...member, ...emptyFields }));
        await app.refreshQueries();
      },
      ...defineRefreshStates(MEMBER),
    }),
  ],
};

export const MEMBER_WALKS = [searchWalk, stateWalk];
