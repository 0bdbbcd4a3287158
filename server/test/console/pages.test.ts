import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/infrastructure/clock.js';
import { createComment } from '../support/activity.js';
import { createModerator } from '../support/console.js';
import { addVotes, createSubmission, listChallengeRows, postVote } from '../support/contest.js';
import { createReport } from '../support/safety.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createUsers } from '../support/users.js';

const server = useTestServer();
let moderator, author, reporter, submission;

beforeEach(async () => {
  moderator = await createModerator(server);
  author = await createUser(server, { handle: 'dough_ray' });
  reporter = await createUser(server);
  submission = await createSubmission(author);
});

describe('the queue', () => {
  test('groups reports by target, most reported first, with reasons and age', async () => {
    await createReport(reporter, 'user', author);
    server.clock.advance(HOUR_MS);
    await createReport(reporter, 'submission', submission, { reason: 'notPizza' });
    await createReport(await createUser(server), 'submission', submission, { reason: 'notPizza' });
    server.clock.advance(HOUR_MS);

    expect(await moderator.getText()).toMatch(
      /Entry .* 2 reports Not pizza .* 1 h ago .* Profile 1 report Spam .* 2 h ago/,
    );
  });

  test('shows the reported text after its author deletes it', async () => {
    const comment = await createComment(author, submission, 'Rude words');
    await createReport(reporter, 'comment', comment);

    await author.api.delete(`/comments/${comment.id}`).expect(204);

    expect(await moderator.getText()).toContain('When it was reported Rude words');
  });

  test('is empty after a dismissal', async () => {
    await createReport(reporter, 'submission', submission);

    await moderator.runAction(`/reports/submission/${submission.id}/dismiss`);

    expect(await moderator.getText()).toContain('No open reports');
  });

  test('continues on a second page after 25 targets', async () => {
    const users = await createUsers(server, 26);
    await Promise.all(users.map((user) => createReport(reporter, 'user', user)));

    const pages = [await moderator.getText(), await moderator.getText('?page=2')];

    expect(pages.map((text) => text.match(/Dismiss/g).length)).toEqual([25, 1]);
  });
});

describe('open reports', () => {
  beforeEach(async () => {
    await createReport(reporter, 'user', author, { note: 'About the profile' });
    await createReport(reporter, 'submission', submission, { note: 'About the entry' });
    await createReport(author, 'user', reporter, { note: 'About another baker' });
  });

  const listNotes = async (path) =>
    (await moderator.getText(path)).match(/About \w+ \w+(?= (Hide )?Dismiss)/g).sort();

  test("on a baker and their content can be dismissed on the baker's page", async () => {
    expect(await listNotes(`/bakers/${author.id}`)).toEqual([
      'About the entry',
      'About the profile',
    ]);
  });

  test("on an entry can be dismissed on the entry's page", async () => {
    expect(await listNotes(`/entries/${submission.id}`)).toEqual(['About the entry']);
  });
});

test('a refused form links back to its page', async () => {
  const returnTo = `/console/bakers/${author.id}`;

  const { text } = await moderator
    .postForm(`/bakers/${author.id}/delete`, { confirmation: 'no', returnTo })
    .expect(400);

  expect(text).toContain(`href="${returnTo}">Go back`);
});

test('markup in any field is shown as text', async () => {
  const markup = `"'></textarea><script>{{name}}%_</script>`;
  const [, nextWeek] = await listChallengeRows(server);
  await author.api.patch(`/submissions/${submission.id}`).send({ ingredients: markup }).expect(200);
  await createComment(author, submission, markup);
  await createReport(reporter, 'user', author, { note: markup });
  await moderator.runAction(`/weeks/${nextWeek.id}`, { title: markup, theme: markup });
  const paths = [
    '',
    `/entries/${submission.id}`,
    `/bakers/${author.id}`,
    '/weeks',
    '/audit',
    `/bakers?search=${encodeURIComponent(markup)}`,
  ];

  for (const path of paths) {
    const html = await moderator.getPage(path);
    expect(html, path).toContain(`&quot;'>&lt;/textarea>&lt;script>{{name}}%_&lt;/script>`);
    expect(html, path).not.toContain('<script');
  }
});

test('hidden content is listed with its photo', async () => {
  const comment = await createComment(reporter, submission, 'Rude words');
  await moderator.runAction(`/entries/${submission.id}/hide`);
  await moderator.runAction(`/comments/${comment.id}/hide`);
  const photoPath = `/console/photos/${submission.photos[0].key}/feed`;

  const html = await moderator.getPage('/hidden');

  expect(html).toContain('Rude words');
  expect(html).toContain(photoPath);
  await moderator.client.get(photoPath).expect(200).expect('Content-Type', 'image/webp');
});

describe('votes from new accounts', () => {
  beforeEach(async () => {
    const createdAt = new Date(server.clock.now().getTime() - 40 * DAY_MS);
    await postVote(await createUser(server, { handle: 'nonna_lu', createdAt }), submission).expect(
      201,
    );
    await addVotes(server, submission, 2);
  });

  test('are marked in the voters table, beside vote time and account age', async () => {
    const text = await moderator.getText(`/entries/${submission.id}`);

    expect(text).toContain('2 of 3 votes came from accounts');
    expect(text).toContain('@nonna_lu 40 days 4 Mar 2026, 09:00');
    expect(text.match(/0 min New/g)).toHaveLength(2);
  });

  test('are counted beside the top entries', async () => {
    expect(await moderator.getText('/entries')).toContain('1 @dough_ray 3 votes 2 new accounts');
  });
});

describe('the baker search', () => {
  async function searchHandles(query) {
    return (await moderator.getText(`/bakers?${new URLSearchParams(query)}`)).match(/@\w+/g) ?? [];
  }

  test('finds part of a handle as people type it', async () => {
    expect(await searchHandles({ search: ' @Dough_ ' })).toEqual(['@dough_ray']);
  });

  test('finds an email address', async () => {
    expect(await searchHandles({ search: author.email.toUpperCase() })).toEqual(['@dough_ray']);
  });

  test.each(['%', 'd_ugh', '🍕'])('takes %s literally', async (search) => {
    expect(await searchHandles({ search })).toEqual([]);
  });

  test('can list suspended bakers only', async () => {
    await moderator.runAction(`/bakers/${author.id}/suspend`);

    expect(await searchHandles({ suspended: 'on' })).toEqual(['@dough_ray']);
  });
});

test.each(['/nowhere', `/entries/${randomUUID()}`])('%s answers with an HTML 404', async (path) => {
  await moderator.client.get(`/console${path}`).expect(404).expect('Content-Type', /html/);
});

test('the stylesheets and images that a page links are served', async () => {
  const urls = (await moderator.getPage()).match(/\/static\/[\w.-]+/g);

  expect(urls).toContain('/static/console.css');
  for (const url of urls) await server.guest.get(url).expect(200);
});
