import {
  activateLink,
  createPendingLink,
} from '../../src/features/passwords/passwordLinks.service.js';

/** Returns the token of a new set-password link for `userId`, without sending mail. */
export async function issueLinkToken(context, userId, purpose) {
  const url = await activateLink(context, await createPendingLink(context, userId), purpose);
  return new URL(url).searchParams.get('token');
}
