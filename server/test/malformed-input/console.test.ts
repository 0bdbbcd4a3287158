import { test } from 'vitest';
import { actions } from '../../src/console/actions.js';
import { pages } from '../../src/console/router.js';
import { createComment } from '../support/activity.js';
import { createModerator, MODERATOR } from '../support/console.js';
import { createSubmission, listChallengeRows } from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';
import { createVariants, expectSafeReads, expectSafeWrites } from './check-requests.js';
import { encodeParameters, MALFORMED_VALUES, toText } from './values.js';

const QUERY_NAMES = [
  'page',
  'commentPage',
  'historyPage',
  'reportPage',
  'week',
  'search',
  'suspended',
  'notice',
];
const FORM_FIELDS_BY_PATH = {
  '/sign-in': ['email', 'password'],
  '/bakers/:id/suspend': ['isVoteFraud', 'csrfToken', 'returnTo'],
  '/bakers/:id/delete': ['confirmation'],
  '/vote-fraud': ['userIds'],
  '/weeks/:id': ['title', 'theme'],
};

const server = useTestServer();

async function createFixture(path) {
  const user = await createUser(server);
  const submission = await createSubmission(user);
  const idsBySection = {
    entries: submission.id,
    comments: (await createComment(user, submission)).id,
    bakers: user.id,
    weeks: (await listChallengeRows(server)).at(-1).id,
  };
  const validValues = {
    ...MODERATOR,
    ...{ id: idsBySection[path.split('/')[1]], key: submission.photos[0].key, size: 'full' },
    ...{ targetType: 'user', targetId: user.id, title: 'Title', theme: 'Theme' },
  };
  return { moderator: await createModerator(server), validValues };
}

const listPathParameters = (path) => [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);

const createCandidates = (names) =>
  Object.fromEntries(names.map((name) => [name, MALFORMED_VALUES]));

const fillPath = (path, values) =>
  path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(toText(values[name])));

test.each(pages)('the page $path handles malformed values', async ({ path }) => {
  const { moderator, validValues } = await createFixture(path);
  const candidates = createCandidates([...listPathParameters(path), 'queryValue']);

  await expectSafeReads(server, createVariants(validValues, candidates), (values) => {
    const query = Object.fromEntries(QUERY_NAMES.map((name) => [name, values.queryValue]));
    return moderator.client.get(`/console${fillPath(path, values)}?${encodeParameters(query)}`);
  });
});

test.each([{ path: '/sign-in' }, ...actions])(
  'the form $path handles malformed values',
  async ({ path }) => {
    const { moderator, validValues } = await createFixture(path);
    const { csrfToken } = moderator;
    const names = [...listPathParameters(path), ...(FORM_FIELDS_BY_PATH[path] ?? [])];
    const variants = createVariants({ ...validValues, csrfToken }, createCandidates(names));

    await expectSafeWrites(server, variants, (values) =>
      moderator.client
        .post(`/console${fillPath(path, values)}`)
        .type('form')
        .send(encodeParameters(values)),
    );
  },
);
