// A real SMTP server on loopback that keeps what it receives, for tests.
import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** The server rejects every recipient in this domain as unknown. */
export const UNKNOWN_RECIPIENT_DOMAIN = 'unknown.example';

const HOST = '127.0.0.1';
const MESSAGE_TIMEOUT_MS = 30_000;

function checkRecipient({ address }, session, callback) {
  const isUnknown = address.endsWith(`@${UNKNOWN_RECIPIENT_DOMAIN}`);
  callback(isUnknown ? new Error('5.1.1 Unknown recipient') : null);
}

/** `messages` holds each message as mailparser parses it, in order of arrival. */
export async function startSmtpServer({ port = 0 } = {}) {
  const messages = [];
  const messageEvents = new EventEmitter();

  function storeMessage(stream, session, callback) {
    simpleParser(stream).then(message => {
      messages.push(message);
      callback();
      messageEvents.emit('message');
    }, callback);
  }

  /** Resolves to the first message, received already or later, that satisfies `predicate`. */
  async function waitForMessage(predicate) {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    while (!messages.some(predicate)) {
      await once(messageEvents, 'message', { signal }).catch(() => {
        throw new Error(
          `No matching message within ${MESSAGE_TIMEOUT_MS} ms, messageCount=${messages.length}`,
        );
      });
    }
    return messages.find(predicate);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // A pooled client keeps its connections open, so stop() ends them after 1 ms.
    closeTimeout: 1,
    onRcptTo: checkRecipient,
    onData: storeMessage,
  });
  // A client that is killed mid-message causes an `error` event, which would end the process.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(port, HOST);
  await once(listener, 'listening');

  return {
    url: `smtp://${HOST}:${listener.address().port}`,
    messages,
    waitForMessage,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
