import { expect, test } from 'vitest';
import { enqueueMail } from '../../src/mail/mail.service.js';
import { deliverQueuedMail } from '../support/mailDelivery.js';
import { buildMailMessage } from '../support/mailMessages.js';
import { testServer } from '../support/testServer.js';

async function deliverMessage(overrides) {
  await enqueueMail(testServer, buildMailMessage(overrides));
  const [message] = await deliverQueuedMail();
  return message;
}

test('writes every field to the plain-text part', async () => {
  const message = await deliverMessage({
    paragraphs: ['Hello Ann,', 'Your report was returned.'],
    quotation: 'Check the retirees.\nThank you.',
    details: [{ label: 'Month', value: 'May 2026' }],
    action: { label: 'Open', url: 'https://tradehall.example/open' },
    footnote: 'No reply is needed.',
  });

  expect(message.text.trim().split('\n\n')).toEqual([
    'Hello Ann,',
    'Your report was returned.',
    '> Check the retirees.\n> Thank you.',
    'Month: May 2026',
    'Open\nhttps://tradehall.example/open',
    'No reply is needed.',
    'Tradehall · For local and district council officers',
  ]);
});

test('escapes every field in the HTML part', async () => {
  const markup = '"><b>Ann</b>';

  const message = await deliverMessage({
    subject: markup,
    paragraphs: [markup],
    quotation: markup,
    details: [{ label: markup, value: markup }],
    action: { label: markup, url: `https://tradehall.example/${markup}` },
    footnote: markup,
  });

  expect(message.html).toContain('&quot;&gt;&lt;b&gt;Ann&lt;/b&gt;');
  expect(message.html).not.toContain('<b>');
});

test('embeds the logo as an inline attachment', async () => {
  const message = await deliverMessage();

  expect(message.attachments).toMatchObject([
    { contentType: 'image/png', contentDisposition: 'inline', related: true },
  ]);
  // mailparser replaces a cid: URL with a data: URL only if an attachment has that id.
  expect(message.html).toContain('<img src="data:image/png;base64,');
});

test('adds no header or recipient for separators in a subject or name', async () => {
  const to = { name: 'Lee", other@union.example, "Ann', address: 'ann@union.example' };

  const message = await deliverMessage({ to, subject: 'Hello\r\nCc: other@union.example' });

  expect(message.to.value).toEqual([to]);
  expect(message.cc).toBeUndefined();
});
