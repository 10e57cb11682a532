/** Returns the dates of a position's term, which may have no end. */
export function describeTerm(t, { formatShortDate }, { startDate, endDate }) {
  return t(endDate ? 'officerUpdates:term.range' : 'officerUpdates:term.open', {
    startDate: formatShortDate(startDate),
    endDate: endDate && formatShortDate(endDate),
  });
}
