// Every user downloads the same directory, which can reach many megabytes. Each server process
// serializes it once per change, and all of its requests share that snapshot.
import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { directoryVersion } from '../../db/schema/index.js';
import { runInTransaction } from '../../db/transactions.js';
import { listAffiliateIds, listAffiliates } from './affiliates.service.js';

const BATCH_AFFILIATE_COUNT = 250;

const cacheEntryByDatabase = new WeakMap();

/** Yields the JSON of an AffiliateList in batches, which bounds memory and event loop pauses. */
async function* serializeDirectory(context) {
  const affiliateIds = await listAffiliateIds(context);
  yield '{"items":[';
  for (let offset = 0; offset < affiliateIds.length; offset += BATCH_AFFILIATE_COUNT) {
    const batchIds = affiliateIds.slice(offset, offset + BATCH_AFFILIATE_COUNT);
    const batch = await listAffiliates(context, batchIds);
    const separator = offset === 0 ? '' : ',';
    yield separator + batch.map(affiliate => JSON.stringify(affiliate)).join(',');
  }
  yield ']}';
}

async function buildSnapshot(context) {
  // The transaction holds one connection, so that no batch waits for the pool under load.
  const gzipBody = await runInTransaction(context, transaction =>
    pipeline(serializeDirectory(transaction), createGzip(), buffer),
  );
  return { gzipBody, bodyHash: createHash('sha256').update(gzipBody).digest('base64url') };
}

// Positions start and end with the date, without any write.
async function getCacheKey({ db, currentDate }) {
  const [version] = await db.select().from(directoryVersion);
  return `${version?.transactionId}/${currentDate}`;
}

/** @returns {Promise<{ gzipBody: Buffer, bodyHash: string }>} */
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
