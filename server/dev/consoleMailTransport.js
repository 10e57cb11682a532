/** Returns a mail transport that writes the text of each message to `outputStream`. */
export function createConsoleMailTransport(outputStream) {
  return {
    async sendMail({ to, subject, text }) {
      outputStream.write(
        `\nMail to ${to.name} <${to.address}>\nSubject: ${subject}\n\n${text}\n\n`,
      );
    },
  };
}
