import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../src/infrastructure/http/validation.js';
import type { LocalProviders } from './providers/local-providers.js';

const mailQuerySchema = z.object({ to: z.string().trim().toLowerCase().optional() });
const pushQuerySchema = z.object({ userId: z.string().optional() });
const identitySchema = z.object({
  provider: z.enum(['apple', 'google']),
  subject: z.string().min(1).max(255),
  email: z.email().nullish(),
});

export function createProviderRouter({ smtpSink, pushSender, issuer }: LocalProviders) {
  return Router()
    .get('/dev/mail', (request, response) => {
      const { to } = parseInput(mailQuerySchema, request.query, 'query');
      response.json({ items: smtpSink.messages.filter((mail) => !to || mail.to === to) });
    })
    .get('/dev/pushes', (request, response) => {
      const { userId } = parseInput(pushQuerySchema, request.query, 'query');
      const items = pushSender.messages.filter(({ data }) => !userId || data.userId === userId);
      response.json({ items });
    })
    .post('/dev/identity-tokens', async (request, response) => {
      response.json(
        await issuer.createSignInBody(parseInput(identitySchema, request.body, 'body')),
      );
    });
}
