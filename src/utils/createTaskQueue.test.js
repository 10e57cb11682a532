import { createTaskQueue } from './createTaskQueue';

test('starts a task only after the previous one has ended', async () => {
  const runTask = createTaskQueue();
  const events = [];
  const recordTask = async name => {
    events.push(`start ${name}`);
    await Promise.resolve();
    events.push(`end ${name}`);
  };

  await Promise.all([runTask(() => recordTask('a')), runTask(() => recordTask('b'))]);

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});

test('a rejection reaches its caller', async () => {
  const runTask = createTaskQueue();

  await expect(runTask(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');
});

test('a rejection does not stop later tasks', async () => {
  const runTask = createTaskQueue();
  runTask(() => Promise.reject(new Error('failed')));

  expect(await runTask(() => 'next')).toBe('next');
});
