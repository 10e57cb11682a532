import {
  defineListStates,
  defineLoadStates,
  defineSaveStates,
  defineScenes,
} from '../defineScenes.js';

async function openRates(app) {
  await app.signIn('admin');
  await app.openFeature('rates');
}

const adminFlow = {
  name: 'rates',
  scenes: [
    ...defineScenes('Rates', {
      content: openRates,
      deleteSheet: app => app.tapButtonByPrefix('rates:delete.label'),
    }),
    ...defineScenes('RateForm', {
      async content(app) {
        await app.closeSheet();
        await app.tapButton('rates:scheduleRates');
      },
      invalid: app => app.tapButton('common:save'),
    }),
  ],
};

const listStateFlow = {
  name: 'rates states',
  isStateFlow: true,
  scenes: defineScenes('Rates', {
    ...defineListStates(/GET \/pct-rates/, openRates),
    ...defineSaveStates(async app => {
      await app.tapButtonByPrefix('rates:delete.label');
      await app.tapButton('common:delete');
    }),
  }),
};

const formStateFlow = {
  name: 'rates form states',
  isStateFlow: true,
  scenes: defineScenes('RateForm', {
    ...defineLoadStates(/GET \/affiliates/, async app => {
      await openRates(app);
      await app.tapButton('rates:scheduleRates');
    }),
    ...defineSaveStates(async app => {
      await app.device.setOffline(false);
      await app.fillInput('common:categories.full', '36');
      await app.tapButton('common:save');
    }),
  }),
};

export const RATE_FLOWS = [adminFlow, listStateFlow, formStateFlow];
