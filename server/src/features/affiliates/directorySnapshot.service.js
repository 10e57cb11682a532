// Every user downloads the same directory, which can reach many megabytes. Each server process
// serializes it once per change, and all of its requests share that snapshot.
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { directoryVersion } from '../../db/schema/index.js';
import { listAffiliates } from './affiliates.service.js';

const cacheEntryByDatabase = new WeakMap();

async function buildSnapshot(context) {
  const body = Buffer.from(JSON.stringify({ items: await listAffiliates(context) }));
  return {
    body,
    gzipBody: await promisify(gzip)(body),
    bodyHash: createHash('sha256').update(body).digest('base64url'),
  };
}

// Positions start and end with the date, without any write.
async function getCacheKey({ db, currentDate }) {
  const [version] = await db.select().from(directoryVersion);
  return `${version?.transactionId}/${currentDate}`;
}

/** @returns {Promise<{ body: Buffer, gzipBody: Buffer, bodyHash: string }>} `body` is JSON. */
export async function getDirectorySnapshot(context) {
  const { db } = context;
  const cacheKey = await getCacheKey(context);
  if (cacheEntryByDatabase.get(db)?.cacheKey !== cacheKey) {
    const snapshotPromise = buildSnapshot(context);
    snapshotPromise.catch(() => cacheEntryByDatabase.delete(db));
    cacheEntryByDatabase.set(db, { cacheKey, snapshotPromise });
  }
  return cacheEntryByDatabase.get(db).snapshotPromise;
}
