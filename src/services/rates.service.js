export function createRatesService({ fetchBody }) {
  return {
    /** @returns {Promise<import('./apiTypes').RateSchedule>} */
    getRateSchedule: () => fetchBody({ url: '/pct-rates' }),
  };
}
