import {
  changePasswordInputSchema,
  forgotPasswordInputSchema,
  setPasswordInputSchema,
} from '../../../contract/accounts.js';
import { requestPasswordReset } from './passwordReset.service.js';
import { changePassword, setPassword } from './passwords.service.js';
import { setPasswordPageRoutes } from './setPasswordPage.routes.js';

export const passwordRoutes = [
  {
    method: 'post',
    path: '/auth/forgot',
    operationId: 'requestPasswordReset',
    summary: 'Mails a set-password link; the response is the same for an unknown address',
    permission: 'public',
    request: { body: forgotPasswordInputSchema },
    responses: { 204: null },
    async handler(req, res) {
      await requestPasswordReset(req.context, req.input.body, req.ip);
      res.sendStatus(204);
    },
  },
  {
    method: 'post',
    path: '/auth/set-password',
    operationId: 'setPassword',
    summary: 'Sets a password with the token of an invite or reset link, and ends every session',
    permission: 'public',
    request: { body: setPasswordInputSchema },
    responses: { 204: null },
    async handler(req, res) {
      await setPassword(req.context, req.input.body, req.ip);
      res.sendStatus(204);
    },
  },
  {
    method: 'post',
    path: '/auth/change-password',
    operationId: 'changePassword',
    summary: 'Changes the password of the signed-in user and ends their other sessions',
    permission: 'profile.manage',
    request: { body: changePasswordInputSchema },
    responses: { 204: null },
    async handler(req, res) {
      await changePassword(req.context, req.input.body);
      res.sendStatus(204);
    },
  },
  ...setPasswordPageRoutes,
];
