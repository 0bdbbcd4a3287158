import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../../src/infrastructure/mail/mail-sender.js';
import { LOOPBACK_ADDRESS, listenOnLoopback } from './loopback-server.js';
import type { ServerControls } from './loopback-server.js';

type SmtpSink = ServerControls & {
  url: string;
  /** One item per envelope recipient, oldest first. Kept across a restart. */
  messages: MailMessage[];
};

/** Starts an SMTP server that records mail and relays none. */
export async function startSmtpSink(onMessage?: (message: MailMessage) => void): Promise<SmtpSink> {
  const messages: MailMessage[] = [];

  async function recordMail(stream: NodeJS.ReadableStream, recipients: string[]): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    for (const to of recipients) {
      // SMTP terminates the body with a line break that the sender did not write.
      const message = { to, subject, text: text.trimEnd() };
      messages.push(message);
      onMessage?.(message);
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      recordMail(stream, recipients).then(() => callback(), callback);
    },
  });

  const { port, ...controls } = await listenOnLoopback(smtpServer.server);
  return { ...controls, url: `smtp://${LOOPBACK_ADDRESS}:${port}`, messages };
}
