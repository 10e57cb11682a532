// The pg-boss job queue. It shares the server's connection pool.
import PgBoss from 'pg-boss';
import { createContext } from '../context.js';
import { serializeError } from '../logger.js';
import { createSqlExecutor } from './enqueueJob.js';
import { jobs } from './jobs.js';

export async function startJobQueue({ db, logger }) {
  const jobQueue = new PgBoss({ db: createSqlExecutor(db) });
  jobQueue.on('error', error => logger.error({ error }, 'Job queue error'));
  await jobQueue.start();
  for (const { name, queueOptions } of jobs) {
    await jobQueue.createQueue(name, queueOptions);
    // createQueue leaves an existing queue with the options of the release that created it.
    await jobQueue.updateQueue(name, queueOptions);
  }
  return jobQueue;
}

async function runJob(dependencies, job, data) {
  const { logger, mailTransport } = dependencies;
  try {
    await job.handler({ ...createContext(dependencies), mailTransport }, data);
  } catch (error) {
    logger.warn({ error, jobName: job.name }, 'Job failed');
    // pg-boss stores what is thrown, so it must not hold bound SQL values either.
    throw serializeError(error);
  }
}

/** A worker takes one job at a time, because pg-boss completes or fails a batch as a whole. */
async function startWorker(dependencies, job) {
  const { jobQueue } = dependencies;
  const workerId = await jobQueue.work(job.name, ([{ data }]) => {
    // Skips the polling interval after this job, so that a backlog is processed without pauses.
    jobQueue.notifyWorker(workerId);
    return runJob(dependencies, job, data);
  });
}

export async function startWorkers(dependencies) {
  const { jobQueue, config } = dependencies;
  for (const job of jobs) {
    const { name, cron, workerCount = 1 } = job;
    await Promise.all(Array.from({ length: workerCount }, () => startWorker(dependencies, job)));
    if (cron) {
      await jobQueue.schedule(name, cron, {}, { tz: config.timeZone });
    }
  }
}
