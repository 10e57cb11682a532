// What must hold after every operation, and once every queue has been sent.
import assert from 'node:assert/strict';
import { isInSyncQueue } from '../../src/services/localDraft';
import { readStoredDrafts } from '../support/draftFactories';
import { parseLabel } from './formContent';

/** Returns the revision of each item in `contents` that belongs to the form. */
function listRevisions(contents, { formIndex }) {
  const labels = contents.map(parseLabel).filter(label => label.formIndex === formIndex);
  return labels.map(label => label.revision);
}

/** Resolves to one user's part of the model, of the device's storage and of the database. */
async function readUserState({ forms, storage, serverState }, user) {
  return {
    forms: forms.filter(form => form.user.id === user.id),
    drafts: await readStoredDrafts(storage.keyValueStore, user.id),
    records: serverState.records.filter(record => record.authorId === user.id),
    events: serverState.events.filter(event => event.actorId === user.id),
  };
}

function assertNoDraftLost({ forms, drafts, records }) {
  const contents = [...drafts.map(draft => draft.payload), ...records];
  for (const form of forms) {
    assert(
      Math.max(0, ...listRevisions(contents, form)) >= form.savedRevision,
      `Lost formIndex=${form.formIndex}, savedRevision=${form.savedRevision}`,
    );
  }
}

function assertNoDuplicate({ forms, drafts, records, events }) {
  const payloads = drafts.map(draft => draft.payload);
  const writes = events.map(event => event.details);
  for (const form of forms) {
    const { formIndex } = form;
    const revisions = listRevisions(writes, form);
    assert(listRevisions(payloads, form).length <= 1, `Two drafts of formIndex=${formIndex}`);
    assert(listRevisions(records, form).length <= 1, `Two records of formIndex=${formIndex}`);
    assert(new Set(revisions).size === revisions.length, `Two writes of formIndex=${formIndex}`);
  }
}

function assertStoredInOrder({ events }, submitLabels) {
  const submitIndexes = events.map(event => {
    const { formIndex, revision } = parseLabel(event.details);
    return submitLabels.findIndex(
      label => label.formIndex === formIndex && label.revision === revision,
    );
  });
  assert(!submitIndexes.includes(-1), 'The server stored a revision that was never submitted');
  assert(
    submitIndexes.every((value, index) => index === 0 || value > submitIndexes[index - 1]),
    `Stored out of order: submitIndexes=${submitIndexes}`,
  );
}

function assertOwnedByUser({ forms }, contents, user) {
  for (const { formIndex } of contents.map(parseLabel)) {
    assert(forms[formIndex].user.id === user.id, `Another user has formIndex=${formIndex}`);
  }
}

function assertConfirmedByServer({ app, confirmations, network, serverState }) {
  const shownSubmissions = [
    ...confirmations.map(confirmation => confirmation.submission),
    ...Object.values(app.session?.syncService.store.getState().submissionByLocalId ?? {}),
  ];
  for (const { id } of shownSubmissions) {
    assert(network.confirmedRecordIds.includes(id), `Shown as submitted too early: id=${id}`);
  }
  const writes = serverState.events.map(event => event.details);
  for (const label of confirmations.map(({ draft }) => parseLabel(draft.payload))) {
    assert(
      listRevisions(writes, label).includes(label.revision),
      `Confirmed but not stored: formIndex=${label.formIndex}, revision=${label.revision}`,
    );
  }
}

export async function assertInvariants(simulation) {
  const { app, users, submitLabels } = simulation;
  assertConfirmedByServer(simulation);
  const visiblePayloads = app.listDrafts().map(draft => draft.payload);
  assertOwnedByUser(simulation, visiblePayloads, app.session?.profile);
  for (const user of users) {
    const userState = await readUserState(simulation, user);
    const writes = userState.events.map(event => event.details);
    assertOwnedByUser(simulation, [...userState.records, ...writes], user);
    assertNoDraftLost(userState);
    assertNoDuplicate(userState);
    assertStoredInOrder(userState, submitLabels);
  }
}

/** The only expected rejection is of a draft that was edited after an attempt had committed. */
export async function assertEverySubmissionStored(simulation) {
  for (const user of simulation.users) {
    const { forms, drafts, records } = await readUserState(simulation, user);
    assert(!drafts.some(isInSyncQueue), `The queue of role=${user.role} is not empty`);
    const conflictingPayloads = drafts
      .filter(draft => draft.lastErrorDetails?.code === 'idempotency_conflict')
      .map(draft => draft.payload);
    for (const form of forms.filter(({ isSubmitted }) => isSubmitted)) {
      const [storedRevision] = listRevisions(records, form);
      const hasConflict = listRevisions(conflictingPayloads, form).length > 0;
      assert(
        hasConflict ? storedRevision < form.revision : storedRevision === form.revision,
        `formIndex=${form.formIndex} has revision=${form.revision}, storedRevision=${storedRevision}`,
      );
    }
    const failedCount = drafts.filter(draft => draft.syncState === 'failed').length;
    assert(failedCount === conflictingPayloads.length, 'The server rejected a valid submission');
  }
}
