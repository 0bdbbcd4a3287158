import type { KeyObject } from 'node:crypto';
import { createSecureServer } from 'node:http2';
import type { IncomingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { generate } from 'selfsigned';
import { LOOPBACK_ADDRESS, listenOnLoopback } from '../../../dev/providers/loopback-server.js';
import { generateSigningKeys } from '../../../dev/providers/signing-keys.js';
import type { ApnsOptions } from '../../../src/infrastructure/push/apns-sender.js';

const CLIENT = { teamId: 'LOCALTEAM1', bundleId: 'test.fornada.app', keyId: 'LOCALKEY01' };

type ApnsFailure = { status: number; reason: string; retryAfter?: string };
type ApnsDelivery = { token: string; headers: IncomingHttpHeaders; payload: unknown };

/** Starts an APNs provider API over HTTP/2 and TLS. `deliveries` lists the accepted pushes. */
export async function startApnsMock() {
  const { privateKey, publicKey } = generateSigningKeys('ES256');
  const certificate = await generateCertificate();
  const deliveries: ApnsDelivery[] = [];
  const queuedFailures: ApnsFailure[] = [];

  async function receivePush(headers: IncomingHttpHeaders, body: string) {
    if (!(await isAuthorized(headers, publicKey))) {
      return { status: 403, reason: 'InvalidProviderToken' };
    }
    const token = /^\/3\/device\/(\w+)$/.exec(headers[':path'] ?? '')?.[1];
    if (!token) return { status: 404, reason: 'BadPath' };
    const failure = validateRequest(headers, body) ?? queuedFailures.shift();
    if (!failure) deliveries.push({ token, headers, payload: JSON.parse(body) });
    return failure;
  }

  const server = createSecureServer({ key: certificate.private, cert: certificate.cert });
  server.on('request', (request, response) => {
    text(request)
      .then((body) => receivePush(request.headers, body))
      .then((failure?: ApnsFailure) => {
        if (failure?.retryAfter) response.setHeader('retry-after', failure.retryAfter);
        response.writeHead(failure?.status ?? 200);
        response.end(failure ? JSON.stringify({ reason: failure.reason }) : '');
      })
      .catch(() => request.stream.destroy());
  });

  const { port, ...controls } = await listenOnLoopback(server);
  const senderOptions: ApnsOptions = {
    ...CLIENT,
    privateKey,
    environment: 'sandbox',
    endpoint: { address: LOOPBACK_ADDRESS, port, ca: [certificate.cert] },
  };
  const failNextRequest = (failure: ApnsFailure) => void queuedFailures.push(failure);
  return { ...controls, senderOptions, deliveries, failNextRequest };
}

function generateCertificate() {
  return generate([{ name: 'commonName', value: 'APNs mock' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: LOOPBACK_ADDRESS }] }],
  });
}

function isAuthorized({ authorization = '' }: IncomingHttpHeaders, publicKey: KeyObject) {
  const providerToken = authorization.replace(/^bearer /, '');
  return jwtVerify(providerToken, publicKey, { issuer: CLIENT.teamId, maxTokenAge: '1h' }).then(
    ({ protectedHeader }) => protectedHeader.kid === CLIENT.keyId,
    () => false,
  );
}

function validateRequest(headers: IncomingHttpHeaders, body: string): ApnsFailure | undefined {
  if (headers[':method'] !== 'POST') return { status: 405, reason: 'MethodNotAllowed' };
  if (headers['apns-topic'] !== CLIENT.bundleId) return { status: 400, reason: 'BadTopic' };
  if ((headers['apns-collapse-id']?.length ?? 0) > 64) {
    return { status: 400, reason: 'BadCollapseId' };
  }
  if (Buffer.byteLength(body) > 4096) return { status: 413, reason: 'PayloadTooLarge' };
  return undefined;
}
