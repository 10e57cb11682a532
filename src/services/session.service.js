// Who is signed in: sign-in, restoring after a relaunch, the idle timeout and sign-out.
import { createStore } from '../utils/createStore';
import { createTaskQueue } from '../utils/createTaskQueue';
import { createApiClient } from './apiClient';
import { createIdleTimer } from './idleTimer';
import { createOfflineCache } from './offlineCache';
import { readJson, removeKey, STORAGE_KEYS, writeJson } from './storage';

/**
 * @typedef {object} SessionState
 * @property {'restoring' | 'signedOut' | 'signedIn'} status
 * @property {import('./apiTypes').Profile | null} profile
 * @property {ReturnType<typeof createApiClient> | null} apiClient
 * @property {ReturnType<typeof createOfflineCache> | null} offlineCache
 * @property {{ id: string, email: string } | null} lastUser
 * @property {'requested' | 'idle' | 'unauthenticated' | 'inactive' | 'emailChanged' | null} signOutReason
 */

const NO_USER_STATE = { profile: null, apiClient: null, offlineCache: null };

function getLastUser({ id, email }) {
  return { id, email };
}

export function createSessionService({ httpClient, authService, tokenStore, keyValueStore }) {
  const store = createStore({
    ...NO_USER_STATE,
    status: 'restoring',
    lastUser: null,
    signOutReason: null,
  });
  const idleTimer = createIdleTimer(keyValueStore);
  const runStorageTask = createTaskQueue();

  // On a full device the user can still sign in and send drafts, so failed writes are tolerated.
  // The old profile is removed first, so that a crash cannot pair it with the new tokens.
  function saveSession({ accessToken, refreshToken, profile }) {
    return runStorageTask(async () => {
      await removeKey(keyValueStore, STORAGE_KEYS.profile);
      await writeJson(keyValueStore, STORAGE_KEYS.lastUser, getLastUser(profile));
      await tokenStore.saveTokens({ accessToken, refreshToken });
      await writeJson(keyValueStore, STORAGE_KEYS.profile, profile);
    }).catch(() => {});
  }

  /** Runs `writeChange` unless the session was never saved or has been deleted. */
  function updateSavedSession(writeChange) {
    return runStorageTask(async () => {
      if (await readJson(keyValueStore, STORAGE_KEYS.profile)) {
        await writeChange();
      }
    }).catch(() => {});
  }

  function deleteSavedSession(offlineCache) {
    return runStorageTask(() =>
      Promise.allSettled([
        tokenStore.clearTokens(),
        removeKey(keyValueStore, STORAGE_KEYS.profile),
        offlineCache?.deleteCache(),
      ]),
    );
  }

  /** Replaces the signed-in user's profile. A change of affiliate also deletes the offline data. */
  async function updateProfile(profile) {
    const { profile: oldProfile, offlineCache } = store.getState();
    // An equal profile would render every screen again on each resume.
    if (oldProfile?.id !== profile.id || JSON.stringify(oldProfile) === JSON.stringify(profile)) {
      return;
    }
    const changes = { profile, lastUser: getLastUser(profile) };
    if (profile.affiliateId !== oldProfile.affiliateId) {
      await offlineCache.deleteCache().catch(() => {});
      // A sign-out or a parallel call can replace the cache during the deletion.
      if (store.getState().offlineCache !== offlineCache) {
        return;
      }
      changes.offlineCache = createOfflineCache(keyValueStore, profile.id);
    }
    store.updateState(changes);
    await updateSavedSession(async () => {
      await writeJson(keyValueStore, STORAGE_KEYS.lastUser, changes.lastUser);
      await writeJson(keyValueStore, STORAGE_KEYS.profile, profile);
    });
  }

  function applyRefreshedSession({ accessToken, refreshToken, profile }) {
    updateSavedSession(() => tokenStore.saveTokens({ accessToken, refreshToken }));
    updateProfile(profile);
  }

  function startSession(tokens, profile) {
    const apiClient = createApiClient({
      httpClient,
      authService,
      tokens,
      onRefreshed: applyRefreshedSession,
      onRejected: signOut,
    });
    idleTimer.recordActivity();
    store.updateState({
      status: 'signedIn',
      profile,
      apiClient,
      offlineCache: createOfflineCache(keyValueStore, profile.id),
      lastUser: getLastUser(profile),
      signOutReason: null,
    });
  }

  async function restoreSession() {
    const [tokens, profile, lastUser] = await Promise.all([
      tokenStore.loadTokens(),
      readJson(keyValueStore, STORAGE_KEYS.profile),
      readJson(keyValueStore, STORAGE_KEYS.lastUser),
      idleTimer.loadLastActivity(),
    ]);
    // The keychain survives an iOS reinstall, so tokens without a profile are not a session.
    const hasSession = Boolean(tokens && profile);
    if (hasSession && !idleTimer.isExpired()) {
      startSession(tokens, profile);
      return;
    }
    if (tokens) {
      authService.revokeSession(tokens.refreshToken).catch(() => {});
    }
    await deleteSavedSession(lastUser && createOfflineCache(keyValueStore, lastUser.id));
    store.updateState({ status: 'signedOut', lastUser, signOutReason: hasSession ? 'idle' : null });
  }

  async function signIn(credentials) {
    const session = await authService.createSession(credentials);
    await saveSession(session);
    startSession(session, session.profile);
  }

  /** Works offline, and keeps the user's drafts. */
  async function signOut(signOutReason) {
    const { status, apiClient, offlineCache } = store.getState();
    if (status === 'signedIn') {
      apiClient.closeSession();
      store.updateState({ ...NO_USER_STATE, status: 'signedOut', signOutReason });
      await deleteSavedSession(offlineCache);
    }
  }

  function enforceIdleTimeout() {
    if (idleTimer.isExpired()) {
      signOut('idle');
    }
  }

  function recordActivity() {
    // The first touch after a long pause must end the session, not extend it.
    enforceIdleTimeout();
    if (store.getState().status === 'signedIn') {
      idleTimer.recordActivity();
    }
  }

  return {
    store,
    restoreSession,
    signIn,
    signOut,
    updateProfile,
    enforceIdleTimeout,
    recordActivity,
  };
}
