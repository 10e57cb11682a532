// Requests about the signed-in user.
import { createTaskQueue } from '../utils/createTaskQueue';

export function createProfileService({ fetchBody }) {
  const runTask = createTaskQueue();

  async function syncProfile(language) {
    const profile = await fetchBody({ url: '/profile' });
    return profile.language === language
      ? profile
      : fetchBody({ method: 'put', url: '/profile', data: { language } });
  }

  return {
    /**
     * Loads the profile, and sets its language if it differs. Calls run one at a time, so the
     * server keeps the `language` of the last one.
     * @param {import('./apiTypes').UpdateProfileRequest['language']} language
     * @returns {Promise<import('./apiTypes').Profile>}
     */
    syncProfile: language => runTask(() => syncProfile(language)),

    /** @param {import('./apiTypes').ChangePasswordRequest} data */
    changePassword: data => fetchBody({ method: 'post', url: '/auth/change-password', data }),
  };
}
