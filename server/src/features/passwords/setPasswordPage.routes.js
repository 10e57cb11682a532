import { urlencoded } from 'express';
import * as v from 'valibot';
import { setPasswordFormSchema } from '../../../contract/accounts.js';
import { ApiError } from '../../../contract/errors.js';
import { MAX_BODY_BYTES } from '../../../contract/limits.js';
import { parseInput } from '../../../contract/validation.js';
import { findLink } from './passwordLinks.service.js';
import { setPassword } from './passwords.service.js';
import { sendPage } from './setPasswordPage.js';

// A browser must get a page, not a JSON error, so a missing or repeated field counts as empty.
const formFieldSchema = v.fallback(v.string(), '');

const formBodySchema = v.object({
  token: formFieldSchema,
  password: formFieldSchema,
  confirmation: formFieldSchema,
});

async function showForm(req, res) {
  const { token } = req.input.query;
  const { user, isUsable } = await findLink(req.context, token);
  sendPage(req, res, isUsable ? { state: 'form', user, token } : { state: 'expired', user });
}

async function submitForm(req, res) {
  const { token, ...fields } = parseInput(formBodySchema, req.body ?? {});
  const { user, isUsable } = await findLink(req.context, token);
  if (!isUsable) {
    sendPage(req, res, { state: 'expired', user });
    return;
  }
  try {
    const { password } = parseInput(setPasswordFormSchema, fields);
    await setPassword(req.context, { token, password }, req.ip);
    sendPage(req, res, { state: 'success', user });
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const { fieldErrors } = error;
    sendPage(req, res, { state: fieldErrors ? 'form' : 'expired', user, token, fieldErrors });
  }
}

export const setPasswordPageRoutes = [
  {
    method: 'get',
    path: '/set-password',
    operationId: 'getSetPasswordPage',
    summary: 'Returns the HTML form that invite and reset mail links to',
    permission: 'public',
    request: { query: v.object({ token: formFieldSchema }) },
    responses: { 200: 'text/html', 400: 'text/html' },
    handler: showForm,
  },
  {
    method: 'post',
    path: '/set-password',
    operationId: 'submitSetPasswordPage',
    summary: 'Receives the HTML form and returns the next page',
    permission: 'public',
    request: { body: formBodySchema },
    requestType: 'application/x-www-form-urlencoded',
    defersBodyValidation: true,
    responses: { 200: 'text/html', 400: 'text/html' },
    handler: [urlencoded({ limit: MAX_BODY_BYTES }), submitForm],
  },
];
