import { randomUUID } from 'node:crypto';
import { stringify } from 'node:querystring';
import { hash } from '@node-rs/argon2';
import { expect } from 'vitest';
import { createClient } from './test-server.js';

export const MODERATOR = { email: 'moderator@example.com', password: 'correct horse battery' };

export function postSignIn(server, credentials = MODERATOR) {
  return server.guest.post('/console/sign-in').type('form').send(credentials);
}

/** Uses the lowest argon2 cost. The hash records it, so the verification is as fast. */
async function insertModerator(server, { email, password }) {
  const passwordHash = await hash(password, { memoryCost: 8, timeCost: 1 });
  await server.database
    .insertInto('moderators')
    .values({ id: randomUUID(), email, passwordHash, createdAt: server.clock.now() })
    .onDuplicateKeyUpdate({ passwordHash })
    .execute();
}

/** A signed-in moderator. Paths are relative to /console. */
export async function createModerator(server, credentials = MODERATOR) {
  await insertModerator(server, credentials);
  const { headers } = await postSignIn(server, credentials).expect(303);
  const [cookie] = headers['set-cookie'][0].split(';');
  const client = createClient(server.url).set('Cookie', cookie);

  const getPage = async (path = '') => (await client.get(`/console${path}`).expect(200)).text;
  const [, csrfToken] = /name="csrfToken" value="(\w+)"/.exec(await getPage());
  const postForm = (path, fields = {}) =>
    client
      .post(`/console${path}`)
      .type('form')
      .send(stringify({ csrfToken, ...fields }));

  return {
    client,
    csrfToken,
    getPage,
    postForm,
    /** The text of a page's main element, without markup. */
    async getText(path = '') {
      const [main] = /<main.*<\/main>/s.exec(await getPage(path));
      return main.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
    },
    async runAction(path, fields = {}) {
      const response = await postForm(path, fields).expect(303);
      expect(response.headers.location).toContain('notice=');
    },
  };
}
