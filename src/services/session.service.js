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
 * @property {'requested' | 'idle' | 'unauthenticated' | 'inactive' | null} signOutReason
 */

const NO_USER_STATE = { profile: null, apiClient: null, offlineCache: null };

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
  function saveSession({ accessToken, refreshToken, profile }, lastUser) {
    return runStorageTask(async () => {
      await removeKey(keyValueStore, STORAGE_KEYS.profile);
      await tokenStore.saveTokens({ accessToken, refreshToken });
      await writeJson(keyValueStore, STORAGE_KEYS.lastUser, lastUser);
      await writeJson(keyValueStore, STORAGE_KEYS.profile, profile);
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

  /** Replaces the signed-in user's profile, for example after a change of name or role. */
  function updateProfile(profile) {
    if (store.getState().profile?.id === profile.id) {
      store.updateState({ profile });
      runStorageTask(async () => {
        if (await readJson(keyValueStore, STORAGE_KEYS.profile)) {
          await writeJson(keyValueStore, STORAGE_KEYS.profile, profile);
        }
      }).catch(() => {});
    }
  }

  function startSession(tokens, profile, lastUser) {
    const apiClient = createApiClient({
      httpClient,
      authService,
      tokens,
      onRefreshed: session => updateProfile(session.profile),
      onRejected: signOut,
    });
    const offlineCache = createOfflineCache(keyValueStore, profile.id);
    idleTimer.recordActivity();
    store.updateState({
      status: 'signedIn',
      profile,
      apiClient,
      offlineCache,
      lastUser,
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
      startSession(tokens, profile, lastUser);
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
    const lastUser = { id: session.profile.id, email: session.profile.email };
    await saveSession(session, lastUser);
    startSession(session, session.profile, lastUser);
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
