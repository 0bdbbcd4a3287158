import { createTransport } from 'nodemailer';
import type { MailSender } from './mail-sender.js';

type SmtpOptions = {
  /** An `smtp://` or `smtps://` URL, with credentials if the server requires them. */
  url: string;
  from: string;
  /** Limits connecting, the greeting and each period of socket inactivity. */
  timeoutMs?: number;
};

export function createSmtpMailSender({ url, from, timeoutMs = 10_000 }: SmtpOptions): MailSender {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async send({ to, subject, text }) {
      // nodemailer parses a string as a recipient list; an address object is one recipient.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
