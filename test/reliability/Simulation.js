// One device that two users share, and the model of what the app has promised them.
import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppProcess } from './AppProcess';
import { FaultyNetwork } from './FaultyNetwork';
import { FaultyStorage } from './FaultyStorage';

/**
 * @typedef {object} FormModel One report or update. Each edit increments its `revision`.
 * @property {number} formIndex
 * @property {'pct_report' | 'officer_update'} kind
 * @property {import('../../src/services/apiTypes').Profile} user
 * @property {number} revision
 * @property {number} savedRevision The last revision that the app showed as saved or queued.
 * @property {boolean} isSubmitted The app showed it as queued, and the user has not reopened it.
 */

export class Simulation {
  /** @type {FormModel[]} */
  forms = [];
  /** The `{ formIndex, revision }` of each press of Submit, in order. */
  submitLabels = [];
  /** The `{ draft, submission }` of each draft that the app announced as submitted. */
  confirmations = [];
  serverState = { records: [], events: [] };
  userIndex = 0;

  constructor({ backend, users, password, countEvent }) {
    this.backend = backend;
    this.users = users;
    this.password = password;
    this.network = new FaultyNetwork({ countEvent, onCommit: () => this.refreshServerState() });
    this.storage = new FaultyStorage(countEvent);
  }

  callBackend(operationName) {
    const userIds = this.users.map(user => user.id);
    return this.backend.callOperation(operationName, userIds);
  }

  /** Force-closes the app if it is running. */
  async launchApp() {
    this.app?.terminate();
    jest.clearAllTimers();
    this.app = new AppProcess({
      apiBaseUrl: this.backend.url,
      network: this.network,
      storage: this.storage,
      onConfirmed: (draft, submission) => this.confirmations.push({ draft, submission }),
    });
    await this.app.services.sessionService.restoreSession();
    await this.waitUntilIdle();
  }

  /** Resolves when the app waits only for a timer or a response. Relaunches it after a crash. */
  async waitUntilIdle() {
    await flushPromises();
    if (this.app.isTerminated) {
      await this.launchApp();
    }
  }

  /** Does nothing if a user is signed in or the device is offline. */
  async signIn() {
    if (!this.app.session && this.network.isConnected) {
      const { email } = this.users[this.userIndex];
      await this.app.services.sessionService.signIn({ email, password: this.password });
      await this.waitUntilIdle();
    }
  }

  async changeUser() {
    this.userIndex = (this.userIndex + 1) % this.users.length;
    await this.app.services.sessionService.signOut('requested');
    await this.waitUntilIdle();
    await this.signIn();
  }

  setConnected(isConnected) {
    this.network.setConnected(isConnected);
    this.app.setConnected(isConnected);
  }

  /** Ends the oldest pending request. If there is none, the retry timer can start one first. */
  async completeRequest(fault) {
    if (this.network.pendingRequests.length === 0) {
      jest.runOnlyPendingTimers();
      await this.waitUntilIdle();
    }
    if (this.network.pendingRequests.length > 0) {
      await this.network.completeRequest(fault);
      await this.waitUntilIdle();
    }
  }

  async refreshServerState() {
    this.serverState = await this.callBackend('readSubmissions');
  }
}
