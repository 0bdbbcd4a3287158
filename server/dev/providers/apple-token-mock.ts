import { randomUUID } from 'node:crypto';
import type { KeyObject } from 'node:crypto';
import { createServer } from 'node:http';
import express from 'express';
import type { RequestHandler } from 'express';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import type { AppleTokenClientOptions } from '../../src/infrastructure/identity/apple-token-client.js';
import { LOOPBACK_ADDRESS, listenOnLoopback } from './loopback-server.js';
import type { ServerControls } from './loopback-server.js';
import { generateSigningKeys } from './signing-keys.js';

const CLIENT = { teamId: 'LOCALTEAM1', bundleId: 'test.fornada.app', keyId: 'LOCALKEY01' };

const clientSchema = z.object({ client_id: z.literal(CLIENT.bundleId), client_secret: z.string() });
const exchangeSchema = z.object({ grant_type: z.literal('authorization_code'), code: z.string() });
const revokeSchema = z.object({ token: z.string(), token_type_hint: z.literal('refresh_token') });

type AppleTokenMock = ServerControls & {
  /** Points `createAppleTokenClient` at this mock. */
  clientOptions: AppleTokenClientOptions;
  refreshTokensByCode: Map<string, string>;
  revokedTokens: string[];
};

/** Starts Apple's token and revoke endpoints. Any authorization code is accepted, once. */
export async function startAppleTokenMock(): Promise<AppleTokenMock> {
  const { privateKey, publicKey } = generateSigningKeys('ES256');
  const refreshTokensByCode = new Map<string, string>();
  const revokedTokens: string[] = [];
  const app = express().use(express.urlencoded(), requireClientSecret(publicKey));

  app.post('/auth/token', (request, response) => {
    const code = exchangeSchema.safeParse(request.body).data?.code;
    if (!code || refreshTokensByCode.has(code)) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    const refreshToken = randomUUID();
    refreshTokensByCode.set(code, refreshToken);
    response.json({ access_token: randomUUID(), expires_in: 3600, refresh_token: refreshToken });
  });

  app.post('/auth/revoke', (request, response) => {
    const token = revokeSchema.safeParse(request.body).data?.token;
    if (!token) {
      response.status(400).json({ error: 'invalid_request' });
      return;
    }
    revokedTokens.push(token);
    response.end();
  });

  const { port, ...controls } = await listenOnLoopback(createServer(app));
  const clientOptions = { ...CLIENT, privateKey, baseUrl: `http://${LOOPBACK_ADDRESS}:${port}` };
  return { ...controls, clientOptions, refreshTokensByCode, revokedTokens };
}

function requireClientSecret(publicKey: KeyObject): RequestHandler {
  return async (request, response, next) => {
    try {
      const clientSecret = clientSchema.parse(request.body).client_secret;
      const { protectedHeader } = await jwtVerify(clientSecret, publicKey, {
        issuer: CLIENT.teamId,
        subject: CLIENT.bundleId,
        audience: 'https://appleid.apple.com',
        requiredClaims: ['iat', 'exp'],
      });
      z.literal(CLIENT.keyId).parse(protectedHeader.kid);
      next();
    } catch {
      response.status(400).json({ error: 'invalid_client' });
    }
  };
}
