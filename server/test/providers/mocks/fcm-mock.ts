import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import express from 'express';
import type { Response } from 'express';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import { LOOPBACK_ADDRESS, listenOnLoopback } from '../../../dev/providers/loopback-server.js';
import { generateSigningKeys } from '../../../dev/providers/signing-keys.js';
import type { FcmOptions } from '../../../src/infrastructure/push/fcm-sender.js';

const CLIENT = { projectId: 'fornada-test', clientEmail: 'push@fornada.test' };

// RSA key generation is slow, so all instances share one pair.
const { privateKey, publicKey } = generateSigningKeys('RS256');

const grantSchema = z.object({
  grant_type: z.literal('urn:ietf:params:oauth:grant-type:jwt-bearer'),
  assertion: z.string(),
});
const scopeSchema = z.literal('https://www.googleapis.com/auth/firebase.messaging');
const messageSchema = z
  .looseObject({ token: z.string(), data: z.record(z.string(), z.string()) })
  .refine((message) => Buffer.byteLength(JSON.stringify(message)) <= 4096);

/** Without `errorCode` the response body is HTML, as from Google's gateway. */
type FcmFailure = { status: number; errorCode?: string; retryAfter?: string };

/** Starts Google's OAuth endpoint and FCM HTTP v1. `deliveries` lists the accepted messages. */
export async function startFcmMock() {
  const validAccessTokens = new Set<string>();
  const deliveries: z.infer<typeof messageSchema>[] = [];
  const queuedFailures: FcmFailure[] = [];

  const app = express();
  const { port, ...controls } = await listenOnLoopback(createServer(app));
  const baseUrl = `http://${LOOPBACK_ADDRESS}:${port}`;
  const tokenUrl = `${baseUrl}/token`;

  app.post('/token', express.urlencoded(), async (request, response) => {
    try {
      const { payload } = await jwtVerify(grantSchema.parse(request.body).assertion, publicKey, {
        issuer: CLIENT.clientEmail,
        audience: tokenUrl,
        requiredClaims: ['iat', 'exp'],
      });
      scopeSchema.parse(payload.scope);
      const accessToken = randomUUID();
      validAccessTokens.add(accessToken);
      response.json({ access_token: accessToken, expires_in: 3599, token_type: 'Bearer' });
    } catch {
      response.status(400).json({ error: 'invalid_grant' });
    }
  });

  const sendPath = `/v1/projects/${CLIENT.projectId}/messages\\:send`;
  app.post(sendPath, express.json(), (request, response) => {
    const accessToken = /^Bearer (.+)$/.exec(request.get('authorization') ?? '')?.[1] ?? '';
    if (!validAccessTokens.has(accessToken)) {
      response.status(401).json({ error: { code: 401, status: 'UNAUTHENTICATED' } });
      return;
    }
    const message = z.object({ message: messageSchema }).safeParse(request.body).data?.message;
    if (!message) return sendFailure(response, { status: 400, errorCode: 'INVALID_ARGUMENT' });
    const failure = queuedFailures.shift();
    if (failure) return sendFailure(response, failure);
    deliveries.push(message);
    response.json({ name: `projects/${CLIENT.projectId}/messages/${deliveries.length}` });
  });

  const senderOptions: FcmOptions = { ...CLIENT, privateKey, baseUrl, tokenUrl };
  const failNextRequest = (failure: FcmFailure) => void queuedFailures.push(failure);
  return { ...controls, senderOptions, deliveries, validAccessTokens, failNextRequest };
}

function sendFailure(response: Response, { status, errorCode, retryAfter }: FcmFailure): void {
  if (retryAfter) response.set('retry-after', retryAfter);
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  response.status(status).send(errorCode ? { error: { code: status, details } } : '<h1>Error</h1>');
}
