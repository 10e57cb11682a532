/** Runs in the page. Lists the words that are split across lines or cut off at the side. */
export function listLayoutFaults() {
  // A line may break after a hyphen, and an e-mail address may break anywhere.
  const WORD_PATTERN = /\S+@\S+|[^ \n-]+/g;

  function isCutOff(rectangle, element) {
    if (!element || getComputedStyle(element).overflowX === 'auto') {
      return false;
    }
    const { left, right } = element.getBoundingClientRect();
    const isOutside = rectangle.left < left - 1 || rectangle.right > right + 1;
    const isClipping = getComputedStyle(element).overflowX === 'hidden';
    return (isOutside && isClipping) || isCutOff(rectangle, element.parentElement);
  }

  const faults = [];
  const range = document.createRange();
  const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (textNodes.nextNode()) {
    const node = textNodes.currentNode;
    for (const { 0: word, index } of node.data.matchAll(WORD_PATTERN)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rectangles = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (new Set(rectangles.map(({ top }) => top)).size > 1 && !word.includes('@')) {
        faults.push(`"${word}" is split`);
      } else if (rectangles.some(rectangle => isCutOff(rectangle, node.parentElement))) {
        faults.push(`"${word}" is cut off`);
      }
    }
  }
  return [...new Set(faults)];
}
