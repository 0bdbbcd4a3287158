import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createComment } from '../support/activity.js';
import { expectProblem } from '../support/assertions.js';
import { createModerator } from '../support/console.js';
import { createSubmission, getSubmission } from '../support/contest.js';
import { createReport, listReportRows, postReport } from '../support/safety.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();
let reporter, author, submission;

beforeEach(async () => {
  reporter = await createUser(server);
  author = await createUser(server, { handle: 'dough_ray' });
  submission = await createSubmission(author, { ingredients: 'Tomato', description: 'Thin' });
});

test.each([
  ['submission', () => submission, 'Tomato\nThin'],
  ['comment', () => createComment(author, submission, 'Buy now'), 'Buy now'],
  ['user', () => author, '@dough_ray'],
])('a report of a %s keeps a copy of its text', async (targetType, getTarget, reportedText) => {
  await createReport(reporter, targetType, await getTarget(), { note: ' See this ' });

  expect(await listReportRows(server)).toMatchObject([
    { targetType, targetUserId: author.id, reportedText, note: 'See this', status: 'open' },
  ]);
});

test('a reported submission stays visible', async () => {
  await createReport(reporter, 'submission', submission);

  expect((await getSubmission(reporter, submission)).id).toBe(submission.id);
});

test('concurrent repeats of a report store one', async () => {
  await Promise.all([1, 2, 3].map(() => createReport(reporter, 'submission', submission)));

  expect(await listReportRows(server)).toHaveLength(1);
});

test("a repeat replaces the open report's reason and note", async () => {
  await createReport(reporter, 'user', author, { reason: 'spam' });

  await createReport(reporter, 'user', author, { reason: 'other', note: 'Runs a pizzeria' });

  expect(await listReportRows(server)).toMatchObject([
    { reason: 'other', note: 'Runs a pizzeria' },
  ]);
});

test('a repeat without a note keeps the earlier note and copy of the text', async () => {
  await createReport(reporter, 'user', author, { reason: 'other', note: 'Rude handle' });
  await author.api.patch('/me').send({ handle: 'ray' }).expect(200);

  await createReport(reporter, 'user', author);

  expect(await listReportRows(server)).toMatchObject([
    { note: 'Rude handle', reportedText: '@dough_ray' },
  ]);
});

test('a target can be reported again after a dismissal', async () => {
  await createReport(reporter, 'submission', submission);
  await (await createModerator(server)).runAction(`/reports/submission/${submission.id}/dismiss`);
  server.clock.advance(1000);

  await createReport(reporter, 'submission', submission);

  expect((await listReportRows(server)).map(({ status }) => status)).toEqual(['dismissed', 'open']);
});

test.each(['submission', 'comment', 'user'])('an unknown %s answers 404', async (targetType) => {
  expectProblem(await postReport(reporter, targetType, { id: randomUUID() }), 404, 'not_found');
});

test('a user cannot report their own submission', async () => {
  expectProblem(
    await postReport(author, 'submission', submission),
    400,
    'validation_failed',
    'targetId',
  );
});

describe('a note', () => {
  const postNote = (length) =>
    postReport(reporter, 'user', author, { reason: 'other', note: '🍕'.repeat(length) });

  test('of 300 code points is accepted', async () => {
    await postNote(300).expect(204);
  });

  test('of 301 code points is refused by name', async () => {
    expectProblem(await postNote(301), 400, 'validation_failed', 'note');
  });
});
