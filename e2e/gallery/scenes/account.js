import { accounts } from '../../support/fixtures.js';
import { defineSaveStates, defineScenes } from '../defineScenes.js';

const NEW_PASSWORD = 'a few unrelated words';

const accountFlow = {
  name: 'account',
  scenes: [
    ...defineScenes('SignIn', {
      content: app => app.waitForText('auth:title'),
      invalid: app => app.tapButton('auth:signIn'),
      ...defineSaveStates(app => app.submitCredentials(accounts.officer)),
      async offline(app) {
        await app.device.setOffline(true);
        await app.tapButton('auth:signIn');
      },
    }),
    ...defineScenes('ForgotPassword', {
      async content(app) {
        await app.device.setOffline(false);
        await app.tapButton('auth:forgotPassword');
      },
      ...defineSaveStates(app => app.tapButton('auth:reset.send')),
      sent: app => app.tapButton('auth:reset.send'),
    }),
    ...defineScenes('Settings', {
      async content(app) {
        await app.goBack();
        await app.signIn('officer');
        await app.openFeature('settings');
      },
      languageSheet: app => app.tapButton('settings:language.title'),
    }),
    ...defineScenes('ChangePassword', {
      async content(app) {
        await app.closeSheet();
        await app.tapButton('settings:password.title');
      },
      invalid: app => app.tapButton('settings:password.save'),
      ...defineSaveStates(async app => {
        await app.fillInput('settings:password.current', accounts.officer.password);
        await app.fillInput('settings:password.new', NEW_PASSWORD);
        await app.fillInput('settings:password.confirmation', NEW_PASSWORD);
        await app.tapButton('settings:password.save');
      }),
    }),
  ],
};

export const ACCOUNT_FLOWS = [accountFlow];
