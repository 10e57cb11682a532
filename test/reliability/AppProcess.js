// One run of the app without React: the real services, connected as SignedInProviders,
// useSyncTriggers and useDraftAutosave connect them.
import axios from 'axios';
import { createAppServices } from '../../src/services/appServices';
import { createAutosaver } from '../../src/services/autosaver';
import { createSubmissionsService } from '../../src/services/submissions.service';
import { createSyncService } from '../../src/services/sync.service';

export class AppProcess {
  isTerminated = false;
  /** `{ profile, apiClient, draftsService, syncService }` while a user is signed in. */
  session = null;
  /** `{ draft, autosaver }` while a form is open. */
  openForm = null;

  constructor({ apiBaseUrl, network, storage, onConfirmed }) {
    axios.defaults.adapter = network.sendRequest;
    this.onConfirmed = onConfirmed;
    this.services = createAppServices({ apiBaseUrl, ...storage.createAdapters(this) });
    this.setConnected(network.isConnected);
    const { store } = this.services.sessionService;
    store.subscribe(() => this.applySessionState(store.getState()));
  }

  async applySessionState({ profile, apiClient }) {
    if (this.isTerminated || apiClient === this.session?.apiClient) {
      return;
    }
    this.closeForm();
    this.endSession();
    if (apiClient) {
      const draftsService = this.services.getDraftsService(profile.id);
      const syncService = createSyncService({
        draftsService,
        submissionsService: createSubmissionsService(apiClient),
        onConfirmed: this.onConfirmed,
        onRejected: () => {},
      });
      this.session = { profile, apiClient, draftsService, syncService };
      await draftsService.loadDrafts();
      syncService.startSync();
    }
  }

  endSession() {
    this.session?.syncService.stopSync();
    this.session = null;
  }

  listDrafts() {
    return this.session?.draftsService.store.getState().drafts ?? [];
  }

  setConnected(isConnected) {
    this.services.connectivityStore.updateState({ isConnected });
    if (isConnected) {
      this.session?.syncService.processQueue();
    }
  }

  showForm(draft) {
    this.openForm = { draft, autosaver: createAutosaver(this.session.draftsService, draft) };
  }

  closeForm() {
    this.openForm?.autosaver.flushSave();
    this.openForm = null;
  }

  /** Promises that are pending still settle, but can neither write nor send anything. */
  terminate() {
    this.isTerminated = true;
    this.openForm = null;
    this.endSession();
    this.setConnected(false);
  }
}
