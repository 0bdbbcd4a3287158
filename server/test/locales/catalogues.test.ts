import { describe, expect, test } from 'vitest';
import { getCatalogue } from '../../src/locales/catalogue.js';
import { localeSchema } from '../../src/locales/locale.js';
import { getPushes, registerPushToken } from '../support/activity.js';
import { createSubmission, getCurrentChallenge, postVote } from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, PASSWORD } from '../support/users.js';

const TRANSLATED_LOCALES = localeSchema.options.filter((locale) => locale !== 'en');
const OPERATOR = { operatorName: '{name}', operatorAddress: '{address}', contactEmail: '{email}' };

function flattenTexts(section, prefix = '') {
  return Object.entries(section).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

const callEach = (section, ...parameters) =>
  Object.fromEntries(Object.entries(section).map(([name, text]) => [name, text(...parameters)]));

/** Returns every text of a catalogue by its path, with a marker or a number for each parameter. */
function renderTexts(locale) {
  const { themes, mail, legal, push } = getCatalogue(locale);
  const pushes = [
    push.vote(1),
    push.vote(7),
    push.comment('{handle}', '{body}'),
    push.challenge(32, '{title}'),
    push.result(32, null, 0),
    push.result(32, 1, 100),
    push.result(32, 8, 0),
  ];
  const sections = {
    themes,
    pushes,
    mail: callEach(mail, '{code}', 15),
    legal: callEach(legal, OPERATOR),
  };
  return Object.fromEntries(flattenTexts(sections));
}

const listValues = (text) => (text.match(/{\w+}|\d+/g) ?? []).sort();

describe.each(TRANSLATED_LOCALES)('the %s catalogue', (locale) => {
  const texts = renderTexts(locale);
  const englishTexts = renderTexts('en');

  test('has exactly the English keys and legal sections', () => {
    expect(Object.keys(texts)).toEqual(Object.keys(englishTexts));
  });

  test('uses every parameter and number of the English text', () => {
    for (const [key, text] of Object.entries(texts)) {
      expect(listValues(text), key).toEqual(listValues(englishTexts[key]));
    }
  });

  test('leaves no sentence in English', () => {
    const sentenceKeys = Object.keys(texts).filter((key) => texts[key].includes(' '));
    expect(sentenceKeys.filter((key) => texts[key] === englishTexts[key])).toEqual([]);
  });

  test('has a singular and a plural vote push', () => {
    const { push } = getCatalogue(locale);
    expect(push.vote(1).title).not.toBe(push.vote(2).title);
  });
});

test.each([
  [1, 'la 1re place'],
  [2, 'la 2e place'],
  [21, 'la 21e place'],
])('rank %i reads "%s" in French', (rank, expected) => {
  expect(getCatalogue('fr').push.result(1, rank, 0).body).toContain(expected);
});

describe('delivery', () => {
  const server = useTestServer();

  test('the sign-up mail uses the requested locale', async () => {
    const body = { authMode: 'signUp', email: 'ana@example.com', password: PASSWORD, locale: 'it' };
    await server.guest.post('/auth/email').send(body).expect(200);
    await server.runJobs();

    expect(server.local.smtpSink.messages[0].subject).toMatch(/^\d{6} è il tuo codice Fornada$/);
  });

  test.each([
    ['pt-PT', 'palavra-passe'],
    ['pt-BR', 'senha'],
  ])('the reset mail of a %s account says %s', async (locale, expected) => {
    const { email } = await createUser(server, { locale });
    await server.guest.post('/auth/password-reset-codes').send({ email }).expect(204);
    await server.runJobs();

    expect(server.local.smtpSink.messages[0].text).toContain(expected);
  });

  test("a vote push uses the recipient's locale, not the voter's", async () => {
    const recipient = await createUser(server, { locale: 'de' });
    await registerPushToken(recipient);
    await postVote(await createUser(server, { locale: 'es' }), await createSubmission(recipient));
    await server.runJobs();

    expect(getPushes(server, recipient)).toMatchObject([{ title: 'Neue Stimme' }]);
  });

  test('the theme follows a change of locale', async () => {
    const user = await createUser(server);
    await user.api.patch('/me').send({ locale: 'es' }).expect(200);

    expect((await getCurrentChallenge(user)).challenge.title).toBe('Las de siempre');
  });

  test('the legal texts use the requested locale', async () => {
    const { body } = await server.guest.get('/legal?locale=fr').expect(200);

    expect(body.privacy.title).toBe('Politique de confidentialité');
  });
});
