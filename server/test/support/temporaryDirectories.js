import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns the path of an empty directory that is deleted when the current test ends. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'tradehall-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
