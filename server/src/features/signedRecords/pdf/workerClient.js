// pdfkit lays out text synchronously, and needs about a second to wrap one unbroken word of 2,000
// characters. A worker thread keeps that from delaying other requests.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

let worker = null;
let previousRender = Promise.resolve();

async function requestRender(content) {
  worker ??= new Worker(new URL('./worker.js', import.meta.url));
  worker.postMessage(content);
  try {
    const [bytes] = await once(worker, 'message');
    // An idle worker must not keep the process alive.
    worker.unref();
    return Buffer.from(bytes);
  } catch (error) {
    // The error has ended the thread, so the next request starts a new one.
    worker = null;
    throw error;
  }
}

/** Resolves to the PDF's bytes. Calls run one at a time, so each reply belongs to its request. */
export function renderPdfInWorker(content) {
  const render = previousRender.then(() => requestRender(content));
  previousRender = Promise.allSettled([render]);
  return render;
}
