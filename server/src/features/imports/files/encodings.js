// Decodes UTF-8, UTF-16 and Windows-1252 by rule. A statistical detector takes a list of Spanish
// names for ISO-8859-2, which turns Peña into Peńa without an error.
import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';

function startsWithBytes(buffer, bytes) {
  return bytes.every((byte, index) => buffer[index] === byte);
}

/** True for UTF-8 with a few bytes of another encoding, whose cells then get a row error. */
function isMostlyUtf8(buffer) {
  const nonAsciiCharacters = buffer.toString('utf8').match(/\P{ASCII}/gu);
  const invalidCount = nonAsciiCharacters.filter(character => character === '\uFFFD').length;
  return invalidCount <= nonAsciiCharacters.length / 2;
}

/** Without a byte order mark, UTF-16 shows in the zero byte of its first ASCII character. */
function detectEncoding(buffer) {
  if (startsWithBytes(buffer, [0xfe, 0xff]) || buffer[0] === 0) {
    return 'utf-16be';
  }
  if (startsWithBytes(buffer, [0xff, 0xfe]) || buffer[1] === 0) {
    return 'utf-16le';
  }
  if (startsWithBytes(buffer, [0xef, 0xbb, 0xbf]) || isUtf8(buffer) || isMostlyUtf8(buffer)) {
    return 'utf-8';
  }
  return 'windows-1252';
}

/** Returns the text of `buffer` without its byte order mark. */
export function decodeText(buffer) {
  return iconv.decode(buffer, detectEncoding(buffer));
}
