// The first parameter of every service function.

/**
 * @typedef {object} Context
 * @property {import('drizzle-orm/node-postgres').NodePgDatabase} db
 * @property {import('pg-boss')} jobQueue
 * @property {ReturnType<import('./config.js').parseConfig>} config
 * @property {import('pino').Logger} logger
 * @property {string} currentDate Today in `config.timeZone`, as YYYY-MM-DD.
 * @property {object | null} actor The signed-in user; null in public routes, jobs and commands.
 */

const dateFormatByTimeZone = new Map();

/** Returns the calendar date (YYYY-MM-DD) of `timestamp` in `timeZone`. */
export function getDateInTimeZone(timestamp, timeZone) {
  if (!dateFormatByTimeZone.has(timeZone)) {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    dateFormatByTimeZone.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  const [month, day, year] = dateFormatByTimeZone.get(timeZone).format(timestamp).split('/');
  return `${year}-${month}-${day}`;
}

/** @returns {Context} The context of one request, job or command. */
export function createContext({ db, jobQueue, config, logger }, actor = null) {
  const currentDate = getDateInTimeZone(new Date(), config.timeZone);
  return { db, jobQueue, config, logger, currentDate, actor };
}
