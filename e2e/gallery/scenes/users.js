import {
  defineListStates,
  defineNextPageStates,
  defineRefreshStates,
  defineSaveStates,
  defineScenes,
} from '../defineScenes.js';

const USER_LIST_PATTERN = /GET \/users\?/;

const officerFlow = {
  name: 'users',
  accountName: 'officer',
  scenes: [
    ...defineScenes('Users', { content: app => app.openFeature('users') }),
    ...defineScenes('UserDetail', {
      content: app => app.tapButton('users:status.invited'),
      resendSheet: app => app.tapButton('users:resendInvite.action'),
      async deactivateSheet(app) {
        await app.closeSheet();
        await app.tapButton('users:deactivateUser.action');
      },
      ...defineSaveStates(app => app.tapButton('users:deactivateUser.confirm')),
      deactivated: app => app.tapButton('users:deactivateUser.confirm'),
      reactivateSheet: app => app.tapButton('users:reactivateUser.action'),
    }),
    ...defineScenes('UserForm', {
      async content(app) {
        await app.closeSheet();
        await app.tapButton('common:edit');
      },
      ...defineSaveStates(app => app.tapButton('common:save')),
    }),
  ],
};

const adminFlow = {
  name: 'users of every affiliate',
  accountName: 'admin',
  scenes: [
    ...defineScenes('Users', {
      admin: app => app.openFeature('users'),
      noMatches: app => app.fillSearch('zzz'),
      affiliateSheet: app => app.tapButton('common:allAffiliates'),
      affiliateSheetNoMatches: app => app.fillSearch('zzz'),
    }),
    ...defineScenes('UserForm', {
      async invalid(app) {
        await app.closeSheet();
        await app.tapButton('users:add');
        await app.fillInput('users:form.name', 'Chris Dubois');
        await app.tapButton('users:form.sendInvite');
      },
      discardSheet: app => app.goBack(),
    }),
  ],
};

const stateFlow = {
  name: 'users states',
  accountName: 'officer',
  isStateFlow: true,
  scenes: [
    ...defineScenes('Users', {
      ...defineListStates(USER_LIST_PATTERN, app => app.openFeature('users')),
      ...defineNextPageStates(USER_LIST_PATTERN),
    }),
    ...defineScenes('UserDetail', {
      active: app => app.tapRow('Ray Okafor'),
      ...defineRefreshStates(/GET \/users\//),
      offline: app => app.device.setOffline(true),
    }),
    ...defineScenes('UserForm', {
      async offline(app) {
        await app.tapButton('common:edit');
        await app.tapButton('common:save');
      },
    }),
  ],
};

export const USER_FLOWS = [officerFlow, adminFlow, stateFlow];
