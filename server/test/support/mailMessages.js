/** @returns {import('../../src/mail/mail.service.js').MailMessage} */
export function buildMailMessage({ address = 'ann@union.example', ...overrides } = {}) {
  return {
    to: { name: 'Ann Lee', address },
    language: 'en',
    subject: 'Your report is due',
    paragraphs: ['The May report is due on June 20.'],
    ...overrides,
  };
}
