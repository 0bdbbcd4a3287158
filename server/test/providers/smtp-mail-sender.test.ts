import { createServer } from 'node:net';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { LOOPBACK_ADDRESS, listenOnLoopback } from '../../dev/providers/loopback-server.js';
import { startSmtpSink } from '../../dev/providers/smtp-sink.js';
import { createSmtpMailSender } from '../../src/infrastructure/mail/smtp-mail-sender.js';

const from = 'Fornada <no-reply@fornada.test>';
const message = { to: 'ana@example.com', subject: 'Your code', text: 'Your code is 123456.' };

async function setUpSender() {
  const onMessage = vi.fn();
  const sink = await startSmtpSink(onMessage);
  onTestFinished(sink.stop);
  return { sink, onMessage, sender: createSmtpMailSender({ url: sink.url, from }) };
}

describe('SMTP mail sender', () => {
  it('delivers accents, emoji, markup and line breaks unchanged', async () => {
    const { sink, sender } = await setUpSender();
    const text = `Olá 🍕 <script> % _ ' {{name}}\n.\n${'é'.repeat(200)}`;
    const unicodeMessage = { ...message, subject: 'Código de verificação 🍕', text };

    await sender.send(unicodeMessage);

    expect(sink.messages).toEqual([unicodeMessage]);
  });

  it('does not split the recipient into a list', async () => {
    const { sink, sender } = await setUpSender();

    await sender.send({ ...message, to: '"ana,rui"@example.com' });

    expect(sink.messages).toHaveLength(1);
  });

  it('rejects during an outage and delivers after it', async () => {
    const { sink, sender } = await setUpSender();

    await sink.stop();
    await expect(sender.send(message)).rejects.toThrow('ECONNREFUSED');

    await sink.restart();
    await sender.send(message);
    expect(sink.messages).toEqual([message]);
  });

  it('times out when the server sends no greeting', async () => {
    const { port, stop } = await listenOnLoopback(createServer());
    onTestFinished(stop);
    const url = `smtp://${LOOPBACK_ADDRESS}:${port}`;
    const sender = createSmtpMailSender({ url, from, timeoutMs: 50 });

    await expect(sender.send(message)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});

describe('SMTP sink', () => {
  it('passes each message to its callback', async () => {
    const { onMessage, sender } = await setUpSender();

    await sender.send(message);

    expect(onMessage).toHaveBeenCalledExactlyOnceWith(message);
  });
});
