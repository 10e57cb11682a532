// Formats phone numbers, and turns phone numbers and e-mail addresses into URLs.

const EXTENSION_PATTERN = /(?:x|ext\.?|poste)\s*(\d+)$/i;
const NORTH_AMERICAN_PATTERN = /^(?:\+?1)?([2-9]\d\d)(\d{3})(\d{4})$/;

function parsePhoneNumber(phone) {
  const [mainText, extension] = phone.trim().split(EXTENSION_PATTERN);
  const isInternational = mainText.startsWith('+');
  // The trunk prefix in "+44 (0)20…" is not dialed after a country code.
  const digits = (isInternational ? mainText.replace('(0)', '') : mainText).replace(/\D/g, '');
  return { dialString: isInternational ? `+${digits}` : digits, extension };
}

/** Returns "(312) 555-0146 ext. 12" for a North American number, and any other `phone` as is. */
export function formatPhoneNumber(t, phone) {
  const { dialString, extension } = parsePhoneNumber(phone);
  if (!NORTH_AMERICAN_PATTERN.test(dialString)) {
    return phone;
  }
  const number = dialString.replace(NORTH_AMERICAN_PATTERN, '($1) $2-$3');
  return extension ? t('directory:contact.phone.withExtension', { number, extension }) : number;
}

/** The dialers of both platforms pause at a comma, then send the extension as tones. */
export function buildTelUrl(phone) {
  const { dialString, extension } = parsePhoneNumber(phone);
  return extension ? `tel:${dialString},${extension}` : `tel:${dialString}`;
}

/** A valid address can contain `?`, `&` and `%`, which would otherwise add mail headers. */
export function buildMailtoUrl(email) {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
