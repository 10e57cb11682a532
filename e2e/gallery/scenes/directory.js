import {
  defineListStates,
  defineLoadStates,
  defineRefreshStates,
  defineSaveStates,
  defineScenes,
} from '../defineScenes.js';

const DIRECTORY_PATTERN = /GET \/affiliates/;

function openLocal214(app) {
  return app.tapButton('common:affiliateLabel.local', { number: 214 });
}

const adminFlow = {
  name: 'directory',
  accountName: 'admin',
  scenes: [
    ...defineScenes('Directory', {
      content: app => app.openFeature('directory'),
      noMatches: app => app.fillSearch('zzz'),
      officerMatch: app => app.fillSearch('okafor'),
    }),
    ...defineScenes('AffiliateDetail', {
      content: openLocal214,
      officerSheet: app => app.tapRow('Ray Okafor'),
      async council(app) {
        await app.closeSheet();
        await app.tapButton('directory:parentCouncil');
      },
    }),
    ...defineScenes('AffiliateForm', {
      content: app => app.tapButton('directory:editAffiliate'),
      ...defineSaveStates(app => app.tapButton('common:save')),
      async invalid(app) {
        await app.openFeature('directory');
        await app.tapButton('directory:addAffiliate');
        await app.tapButton('common:save');
      },
      councilSheet: app => app.tapButtonByPrefix('directory:parentCouncil'),
    }),
  ],
};

const listStateFlow = {
  name: 'directory states',
  isStateFlow: true,
  scenes: defineScenes('Directory', {
    ...defineListStates(DIRECTORY_PATTERN, async app => {
      await app.signIn('admin');
      await app.openFeature('directory');
    }),
  }),
};

const detailStateFlow = {
  name: 'directory detail states',
  isStateFlow: true,
  scenes: defineScenes('AffiliateDetail', {
    ...defineLoadStates(DIRECTORY_PATTERN, async app => {
      await app.signIn('officer');
      await app.openFeature('members');
      await app.fillSearch('2140146');
      await app.tapRow('José Martínez');
      await openLocal214(app);
    }),
    async empty(app) {
      app.api.rewriteResponses(DIRECTORY_PATTERN, ({ items }) => ({
        items: items.map(affiliate => ({ ...affiliate, officers: [] })),
      }));
      await app.refreshQueries();
    },
    ...defineRefreshStates(DIRECTORY_PATTERN),
    offlineCopy: app => app.device.setOffline(true),
  }),
};

export const DIRECTORY_FLOWS = [adminFlow, listStateFlow, detailStateFlow];
