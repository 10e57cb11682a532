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

export async function startWorkers(dependencies) {
  const { jobQueue, config } = dependencies;
  for (const job of jobs) {
    await jobQueue.work(job.name, ([{ data }]) => runJob(dependencies, job, data));
    if (job.cron) {
      await jobQueue.schedule(job.name, job.cron, {}, { tz: config.timeZone });
    }
  }
}
