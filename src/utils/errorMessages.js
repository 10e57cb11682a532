/** Returns the text for an error: its code's translation, or else the server's own message. */
export function getErrorMessage(t, { code, serverMessage }) {
  return t([`errors:${code}`, `common:errors.${code}`], {
    defaultValue: '{{fallbackMessage}}',
    fallbackMessage: serverMessage ?? t('common:errors.unexpected'),
  });
}

/** Returns why the server rejected a failed draft. Field errors are more specific than its code. */
export function getDraftErrorMessage(t, { lastError, lastErrorDetails }) {
  const { code, fieldErrors = {} } = lastErrorDetails;
  const fieldMessages = Object.values(fieldErrors).map(fieldCode =>
    t([`validation:${fieldCode}`, 'validation:invalid']),
  );
  return (
    [...new Set(fieldMessages)].join('\n') || getErrorMessage(t, { code, serverMessage: lastError })
  );
}
