import { stringify } from 'node:querystring';
import { expect } from 'vitest';
import { saveModerator } from '../../src/features/moderation/moderators.js';
import { createClient } from './test-server.js';

export const MODERATOR = { email: 'moderator@example.com', password: 'correct horse battery' };

export function postSignIn(server, credentials = MODERATOR) {
  return server.guest.post('/console/sign-in').type('form').send(credentials);
}

/** A signed-in moderator. Paths are relative to /console. */
export async function createModerator(server, credentials = MODERATOR) {
  await saveModerator(server.database, credentials, server.clock.now());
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
