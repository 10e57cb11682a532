/** Returns a function that runs async tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function runTask(task) {
    const result = lastTask.then(task);
    // The caller handles the rejection through `result`; later tasks still run.
    lastTask = result.catch(() => {});
    return result;
  };
}
