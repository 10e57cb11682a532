// The entry point of the worker thread that workerClient.js starts. It handles one message at a
// time. An error ends the thread and reaches the client as the worker's `error` event.
import { parentPort } from 'node:worker_threads';
import { renderRecordPdf } from './recordPdf.js';

parentPort.on('message', async content => {
  parentPort.postMessage(await renderRecordPdf(content));
});
