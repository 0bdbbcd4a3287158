import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createExpressServer } from '../../src/infrastructure/http/express-server.js';

test('Express leaves the prototypes of a request and its response unchanged', async () => {
  const app = express().use((_request, response) => response.sendStatus(204));
  const server = createExpressServer(app);
  let prototypes;
  server.prependListener('request', (...messages) => {
    prototypes = messages.map(Object.getPrototypeOf);
  });

  await supertest(server).get('/').expect(204);

  expect(prototypes[0]).toBe(app.request);
  expect(prototypes[1]).toBe(app.response);
});
