// Sends queued drafts one at a time, in order, and retries with backoff.
import { createStore } from '../utils/createStore';
import { createTaskQueue } from '../utils/createTaskQueue';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

function isPermanentRejection({ status }) {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** Only the stored record confirms a draft: a proxy can answer 200 with anything. */
function assertConfirmation(draft, responseBody) {
  if (responseBody?.kind !== draft.kind || !responseBody.id) {
    throw new Error(`The response for localId=${draft.localId} is not a ${draft.kind}`);
  }
}

/**
 * `onConfirmed(draft, submission)` and `onRejected(draft, error)` report each final outcome.
 * `store` holds `submissionByLocalId`: the records that were confirmed during this sign-in.
 */
export function createSyncService({ draftsService, submissionsService, onConfirmed, onRejected }) {
  const store = createStore({ submissionByLocalId: {} });
  const runTask = createTaskQueue();
  let isRunning = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimeoutId;
  let pendingRun = null;

  async function confirmDraft(draft, submission) {
    assertConfirmation(draft, submission);
    const { submissionByLocalId } = store.getState();
    store.updateState({
      submissionByLocalId: { ...submissionByLocalId, [draft.localId]: submission },
    });
    await draftsService.completeDraft(draft.localId);
    onConfirmed(draft, submission);
  }

  async function rejectDraft(draft, error) {
    await draftsService.failDraft(draft.localId, error);
    // The user can discard a draft while its request is in flight.
    if (draftsService.findDraft(draft.localId)) {
      onRejected(draft, error);
    }
  }

  /** Rejects if the draft has to be sent again. */
  async function sendDraft(draft) {
    const [outcome] = await Promise.allSettled([submissionsService.sendDraft(draft)]);
    // After a sign-out, the next sign-in's service owns the queue and repeats the request.
    if (!isRunning) {
      return;
    }
    if (outcome.status === 'fulfilled') {
      await confirmDraft(draft, outcome.value);
    } else if (isPermanentRejection(outcome.reason)) {
      await rejectDraft(draft, outcome.reason);
    } else {
      throw outcome.reason;
    }
  }

  function scheduleRetry() {
    retryTimeoutId = setTimeout(processQueue, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function sendQueuedDrafts() {
    clearTimeout(retryTimeoutId);
    while (isRunning) {
      const draft = await draftsService.claimNextDraft();
      if (!draft) {
        return;
      }
      try {
        await sendDraft(draft);
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      } catch {
        scheduleRetry();
        await draftsService.releaseDraft(draft.localId);
        return;
      }
    }
  }

  /**
   * Resolves when the queue is empty or is waiting for a retry. It never rejects. All calls during
   * a run share one further run, so that they do not each wait for a request timeout.
   */
  function processQueue() {
    pendingRun ??= runTask(() => {
      pendingRun = null;
      return sendQueuedDrafts();
    });
    return pendingRun;
  }

  return {
    store,
    processQueue,
    startSync() {
      isRunning = true;
      return processQueue();
    },
    stopSync() {
      isRunning = false;
      clearTimeout(retryTimeoutId);
    },
  };
}
