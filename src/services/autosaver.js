// Debounces the saves of one open form.
import debounce from 'lodash.debounce';
import { createStore } from '../utils/createStore';

const SAVE_DELAY_MS = 500;
const MAX_SAVE_DELAY_MS = 2000;

/** `store` holds `saveStatus`: `untouched`, `saving`, `saved` or `failed`. */
export function createAutosaver(draftsService, draft) {
  const store = createStore({ saveStatus: getInitialSaveStatus() });
  // A snapshot, because react-hook-form mutates its values object.
  let payloadJson = JSON.stringify(draft.payload);
  let changeCount = 0;
  let isClosed = false;

  function getInitialSaveStatus() {
    if (draftsService.store.getState().unsavedIds.includes(draft.localId)) {
      return 'failed';
    }
    return draft.lastSavedAt ? 'saved' : 'untouched';
  }

  async function savePayload() {
    if (isClosed) {
      return;
    }
    const savedChangeCount = changeCount;
    try {
      await draftsService.saveDraft(draft, JSON.parse(payloadJson));
      store.updateState({ saveStatus: savedChangeCount === changeCount ? 'saved' : 'saving' });
    } catch {
      store.updateState({ saveStatus: 'failed' });
    }
  }

  const savePayloadLater = debounce(savePayload, SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });

  function scheduleSave(values) {
    const valuesJson = JSON.stringify(values);
    if (valuesJson === payloadJson) {
      return;
    }
    payloadJson = valuesJson;
    changeCount += 1;
    savePayloadLater();
    // A failure stays visible until a save succeeds.
    if (store.getState().saveStatus !== 'failed') {
      store.updateState({ saveStatus: 'saving' });
    }
  }

  /** Saves pending changes now, and retries a failed save. */
  function flushSave() {
    savePayloadLater.cancel();
    if (['saving', 'failed'].includes(store.getState().saveStatus)) {
      savePayload();
    }
  }

  /** Runs `operation`, which queues or deletes the draft. No save follows unless it rejects. */
  async function runFinalOperation(operation) {
    flushSave();
    isClosed = true;
    try {
      await operation(JSON.parse(payloadJson));
    } catch (error) {
      isClosed = false;
      flushSave();
      throw error;
    }
  }

  return { store, scheduleSave, flushSave, runFinalOperation };
}
