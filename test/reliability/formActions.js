// Edits and submits forms as the screens do, and records in the model what the app promised.
import { getDraftResolution } from '../../src/services/draftResolution';
import { createLocalDraft } from '../../src/services/localDraft';
import { StorageError } from '../../src/services/storage';
import { buildRequestBody } from '../support/draftFactories';
import { buildValues, parseLabel } from './formContent';

function getForm({ forms }, draft) {
  return forms[parseLabel(draft.payload).formIndex];
}

// A screen shows this error, so the app promises nothing.
function ignoreStorageError(error) {
  if (!(error instanceof StorageError)) {
    throw error;
  }
}

function createDraft({ app, forms }, kind) {
  const user = app.session.profile;
  const form = { formIndex: forms.length, kind, user, revision: 0, savedRevision: 0 };
  forms.push({ ...form, isSubmitted: false });
  return createLocalDraft({ kind, payload: buildValues(form) });
}

/** Presses "Edit" on a queued draft, or "Keep my version" on a failed one. */
async function reopenDraft(simulation, draft) {
  const { draftsService } = simulation.app.session;
  if (draft.syncState === 'queued') {
    getForm(simulation, draft).isSubmitted = false;
  }
  if (draft.syncState !== 'failed') {
    await draftsService.reopenDraft(draft.localId);
    return draftsService.findDraft(draft.localId);
  }
  const { existingId } = draft.lastErrorDetails;
  const existingRecord = simulation.serverState.records.find(record => record.id === existingId);
  if (!getDraftResolution(draft, existingRecord).canChooseVersion) {
    return draft;
  }
  getForm(simulation, draft).isSubmitted = false;
  return draftsService.replaceDraft(draft.localId, existingRecord);
}

/** `target` is the kind of a new form, or the index of a draft. */
async function openForm(simulation, target) {
  simulation.app.closeForm();
  await simulation.waitUntilIdle();
  await simulation.signIn();
  const { app } = simulation;
  const drafts = app.listDrafts();
  const isNewForm = typeof target === 'string';
  if (!app.session || (!isNewForm && drafts.length === 0)) {
    return;
  }
  const draft = isNewForm
    ? createDraft(simulation, target)
    : await reopenDraft(simulation, drafts[target % drafts.length]).catch(ignoreStorageError);
  if (app.isTerminated || draft?.syncState !== 'editing') {
    return;
  }
  app.showForm(draft);
  const form = getForm(simulation, draft);
  const { store } = app.openForm.autosaver;
  store.subscribe(() => {
    if (store.getState().saveStatus === 'saved') {
      form.savedRevision = form.revision;
    }
  });
}

/** Changes the form that `target` selects, or the open form if `target` is null. */
export async function editForm(simulation, target) {
  if (target !== null) {
    await openForm(simulation, target);
  }
  if (simulation.app.openForm) {
    const { draft, autosaver } = simulation.app.openForm;
    const form = getForm(simulation, draft);
    form.revision += 1;
    autosaver.scheduleSave(buildValues(form));
  }
}

/** Submits the open form. If none is open, it first edits the one that `target` selects. */
export async function submitForm(simulation, target) {
  if (!simulation.app.openForm) {
    await editForm(simulation, target);
  }
  if (simulation.app.openForm) {
    await enqueueOpenForm(simulation).catch(ignoreStorageError);
  }
}

async function enqueueOpenForm(simulation) {
  const { app, submitLabels } = simulation;
  const { draft, autosaver } = app.openForm;
  const { profile, draftsService, syncService } = app.session;
  const form = getForm(simulation, draft);
  const status = profile.role === 'staff' ? 'draft' : 'submitted';
  submitLabels.push({ formIndex: form.formIndex, revision: form.revision });
  await autosaver.runFinalOperation(payload =>
    draftsService.enqueueDraft(draft, payload, buildRequestBody({ ...draft, payload }, status)),
  );
  form.savedRevision = form.revision;
  form.isSubmitted = true;
  syncService.processQueue();
  app.closeForm();
}
