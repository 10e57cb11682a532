import {
  defineListStates,
  defineLoadStates,
  defineRefreshStates,
  defineSaveStates,
  defineScenes,
} from '../defineScenes.js';

const DIRECTORY = /GET \/affiliates/;

function openLocal214(app) {
  return app.tapButton('common:affiliateLabel.local', { number: 214 });
}

const adminWalk = {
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

const listStateWalk = {
  name: 'directory states',
  isStateWalk: true,
  scenes: defineScenes('Directory', {
    ...defineListStates(DIRECTORY, async app => {
      await app.signIn('admin');
      await app.openFeature('directory');
    }),
  }),
};

const detailStateWalk = {
  name: 'directory detail states',
  isStateWalk: true,
  scenes: defineScenes('AffiliateDetail', {
    ...defineLoadStates(DIRECTORY, async app => {
      await app.signIn('officer');
      await app.openFeature('members');
      await app.fillSearch('2140146');
      await app.tapRow('José Martínez');
      await openLocal214(app);
    }),
    async empty(app) {
      app.api.rewriteResponses(DIRECTORY, ({ items }) => ({
        items: items.map(affiliate => ({ ...affiliate, officers: [] })),
      }));
      await app.refreshQueries();
    },
    ...defineRefreshStates(DIRECTORY),
    offlineCopy: app => app.device.setOffline(true),
  }),
};

export const DIRECTORY_WALKS = [adminWalk, listStateWalk, detailStateWalk];
