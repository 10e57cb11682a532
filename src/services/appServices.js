// Creates the services that live as long as the app.
import { createStore } from '../utils/createStore';
import { createAuthService } from './auth.service';
import { createDraftsService } from './drafts.service';
import { createHttpClient } from './httpClient';
import { createSessionService } from './session.service';

export function createAppServices({ apiBaseUrl, tokenStore, keyValueStore }) {
  const connectivityStore = createStore({ isConnected: true, isServerReachable: true });
  const httpClient = createHttpClient({ baseUrl: apiBaseUrl, connectivityStore });
  const authService = createAuthService(httpClient);
  const sessionService = createSessionService({
    httpClient,
    authService,
    tokenStore,
    keyValueStore,
  });

  // A user's drafts service outlives a sign-out, so a form can save while it unmounts.
  const draftsServiceByUserId = new Map();

  function getDraftsService(userId) {
    if (!draftsServiceByUserId.has(userId)) {
      draftsServiceByUserId.set(userId, createDraftsService(keyValueStore, userId));
    }
    return draftsServiceByUserId.get(userId);
  }

  return { connectivityStore, authService, sessionService, getDraftsService };
}
