export function formatCount(count) {
  return count.toLocaleString('en-US');
}

/** Returns "1 row" or "2,500 rows" for the `noun` "row". */
export function formatQuantity(count, noun) {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}
