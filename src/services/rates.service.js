import { createDuplicateRatesError, listUnsavedRates } from './rateForm';

export function createRatesService({ fetchBody }) {
  /** @returns {Promise<import('./apiTypes').RateSchedule>} */
  const getRateSchedule = () => fetchBody({ url: '/pct-rates' });

  async function createRate(rate) {
    try {
      return await fetchBody({ method: 'post', url: '/pct-rates', data: rate });
    } catch (error) {
      throw error.code === 'duplicate_rate' ? createDuplicateRatesError([rate]) : error;
    }
  }

  /**
   * The API takes one rate a request. Reading the schedule first lets a duplicate fail before any
   * write, and lets a retry skip the rates that an interrupted attempt stored. An error has
   * `isPartialSave` if this attempt stored a rate before it.
   *
   * @returns {Promise<import('./apiTypes').RateSchedule>} The schedule with `newRates` in it.
   */
  async function scheduleRates(newRates) {
    const schedule = await getRateSchedule();
    const createdRates = [];
    for (const rate of listUnsavedRates(schedule.items, newRates)) {
      try {
        createdRates.push(await createRate(rate));
      } catch (error) {
        throw Object.assign(error, { isPartialSave: createdRates.length > 0 });
      }
    }
    return { ...schedule, items: [...schedule.items, ...createdRates] };
  }

  /** @param {import('./apiTypes').PctRate} rate */
  async function deleteRate({ id }) {
    try {
      await fetchBody({ method: 'delete', url: `/pct-rates/${id}` });
    } catch (error) {
      // Another administrator, or an attempt whose response was lost, has already deleted it.
      if (error.code !== 'not_found') {
        throw error;
      }
    }
  }

  return { getRateSchedule, scheduleRates, deleteRate };
}
