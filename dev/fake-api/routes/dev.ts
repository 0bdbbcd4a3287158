import { randomUUID } from 'node:crypto';
import type { Express, Request } from 'express';
import type { Faults } from '../faults';
import type { FakeState, Identity } from '../state';

export function addDevRoutes(app: Express, state: FakeState, faults: Faults) {
  app.put('/dev/faults', (request, response) => {
    response.json(Object.assign(faults, request.body));
  });

  app.post('/dev/identity-tokens', (request: Request<unknown, unknown, Identity>, response) => {
    const identityToken = randomUUID();
    state.identityTokens[identityToken] = request.body;
    const appleFields = { authorizationCode: randomUUID(), nonce: randomUUID() };
    response.json({ identityToken, ...(request.body.provider === 'apple' && appleFields) });
  });

  app.get('/dev/pushes', (_request, response) => {
    response.json({ items: [] });
  });
}
