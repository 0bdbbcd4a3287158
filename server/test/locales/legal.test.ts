import { expect, test } from 'vitest';
import { resolveLocale } from '../../src/locales/locale.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({ environment: { OPERATOR_NAME: 'Ana & <Ray>' } });

const getLegal = async () => (await server.guest.get('/legal').expect(200)).body;

test('a guest reads the operator from the config', async () => {
  expect(await getLegal()).toMatchObject({
    operatorName: 'Ana & <Ray>',
    contactEmail: 'contact@example.com',
  });
});

test('the rules say that Apple and Google are not sponsors', async () => {
  expect(JSON.stringify((await getLegal()).rules)).toContain('Apple and Google are not sponsors');
});

test.each(['rules', 'privacy'])('/%s has the sections that the app shows', async (name) => {
  const { text } = await server.guest.get(`/${name}`).expect(200);

  const headings = [...text.matchAll(/<section><h2>(.*?)<\/h2>/g)].map((match) => match[1]);
  expect(headings).toEqual((await getLegal())[name].sections.map(({ heading }) => heading));
});

test('the deletion page links to the contact address', async () => {
  await server.guest.get('/delete-account').expect(200, /href="mailto:contact@example.com"/);
});

test('a page links to the other two in its language', async () => {
  const { text } = await server.guest.get('/rules?locale=de').expect(200);

  expect(text.match(/(?<=<a href=")\/[^"]+/g)).toEqual([
    '/privacy?locale=de',
    '/delete-account?locale=de',
  ]);
});

test("a page escapes the operator's name", async () => {
  expect((await server.guest.get('/privacy')).text).not.toContain('<Ray>');
});

test.each([
  ['/privacy', 'de'],
  ['/privacy?locale=it', 'it'],
  ['/privacy?locale=unknown', 'de'],
])('%s in a German browser has the language %s', async (path, expected) => {
  const { text } = await server.guest.get(path).set('Accept-Language', 'ga,de-AT;q=0.9,en;q=0.5');

  expect(text).toContain(`<html lang="${expected}">`);
});

test.each([
  ['pt-AO', 'pt-PT'],
  ['pt', 'pt-BR'],
  ['pt-br', 'pt-BR'],
  ['de-AT', 'de'],
  ['ga-IE', 'en'],
])('the language tag %s resolves to %s', (tag, expected) => {
  expect(resolveLocale([tag])).toBe(expected);
});
