import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { countRows, countStatuses, expectProblem } from '../support/assertions.js';
import {
  addVotes,
  closeWeek,
  createSubmission,
  expectCountersToMatchRows,
  getCurrentChallenge,
  moveClockToClose,
  postSubmission,
} from '../support/contest.js';
import { listStoredFiles, uploadPhoto } from '../support/photos.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, getBadge, getProfile } from '../support/users.js';

const server = useTestServer();
let user;

beforeEach(async () => {
  user = await createUser(server);
});

describe('creating', () => {
  test('acceptance check 3: a submission reaches the feed and earns First Slice and 10 points', async () => {
    const photos = [await uploadPhoto(user), await uploadPhoto(user)];

    const submission = await createSubmission(user, { photoKeys: photos.map(({ key }) => key) });

    expect(submission.photos).toEqual(photos);
    expect((await user.api.get('/submissions')).body.items).toEqual([submission]);
    expect((await getBadge(user, 'firstSlice')).awardCount).toBe(1);
    expect((await getCurrentChallenge(user)).viewer).toMatchObject({
      submission: { id: submission.id, isHidden: false },
      totalPoints: 10,
    });
  });

  test('acceptance check 4: a second submission in one week is refused', async () => {
    await createSubmission(user);

    expectProblem(await postSubmission(user), 409, 'already_submitted');
  });

  test('a request sent five times at once stores one submission', async () => {
    const photoKeys = [(await uploadPhoto(user)).key];

    const responses = await Promise.all(
      [1, 2, 3, 4, 5].map(() => postSubmission(user, { photoKeys })),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 4 });
    await expectCountersToMatchRows(server);
  });

  test('a request that crosses the close is refused, and its photos fit the next week', async () => {
    const challengeId = (await getCurrentChallenge(user)).challenge.id;
    const photoKeys = [(await uploadPhoto(user)).key];
    await closeWeek(server);

    expectProblem(await postSubmission(user, { challengeId, photoKeys }), 403, 'challenge_closed');
    expect((await createSubmission(user, { photoKeys })).weekNumber).toBe(2);
  });

  test('an unknown challenge answers 404', async () => {
    expectProblem(await postSubmission(user, { challengeId: randomUUID() }), 404, 'not_found');
  });

  test("another user's photo cannot be attached", async () => {
    const { key } = await uploadPhoto(await createUser(server));

    expectProblem(await postSubmission(user, { photoKeys: [key] }), 400, 'media_not_found');
  });

  test('a photo attaches once', async () => {
    const { photos } = await createSubmission(user);
    await closeWeek(server);

    expectProblem(
      await postSubmission(user, { photoKeys: [photos[0].key] }),
      400,
      'media_not_found',
    );
  });

  test.each([
    ['ingredients', 'whitespace', ' \n\t '],
    ['ingredients', '501 emoji', '🍕'.repeat(501)],
    ['ingredients', 'a lone surrogate', 'basil \ud83c'],
    ['ingredients', 'NUL', 'basil \0'],
    ['description', '1001 characters', 'a'.repeat(1001)],
    ['ovenType', 'an unknown value', 'microwave'],
    ['photoKeys', 'no key', []],
    ['photoKeys', 'five keys', [...'abcde'].map((digit) => digit.repeat(32))],
    ['photoKeys', 'a repeated key', ['a'.repeat(32), 'a'.repeat(32)]],
    ['challengeId', 'a non-UUID', 'é'],
  ])('%s with %s is refused by name', async (field, _description, value) => {
    expectProblem(await postSubmission(user, { [field]: value }), 400, 'validation_failed', field);
    expect(await countRows(server, 'submissions')).toBe(0);
  });
});

describe('text', () => {
  test.each([
    ['500 emoji', '🍕'.repeat(500)],
    ['markup and SQL characters', `<script>alert(1)</script> 100% _ ' " \\ ? {{name}}`],
  ])('%s is stored as typed', async (_description, ingredients) => {
    expect((await createSubmission(user, { ingredients })).ingredients).toBe(ingredients);
  });

  test('is measured after trimming and NFC', async () => {
    const submission = await createSubmission(user, { ingredients: ` ${'e\u0301'.repeat(500)} ` });

    expect(submission.ingredients).toBe('\u00e9'.repeat(500));
  });

  test('a blank description is stored as null', async () => {
    expect((await createSubmission(user, { description: '  ' })).description).toBeNull();
  });
});

describe('reading', () => {
  test('acceptance check 7: another user reads the ingredients, oven and description', async () => {
    const details = { ingredients: 'Figs', ovenType: 'grill', description: 'Slow dough' };
    const { id } = await createSubmission(user, details);

    const { body } = await (await createUser(server)).api.get(`/submissions/${id}`).expect(200);

    expect(body).toMatchObject(details);
    expect(body.author).toEqual({ id: user.id, handle: user.handle, avatarKey: null });
  });

  test.each(['2026-03-04T09:05:07.000Z', '2026-03-04T23:59:59.080Z'])(
    'the time %s keeps the ISO 8601 format with milliseconds',
    async (createdAt) => {
      server.clock.setTime(createdAt);
      await createSubmission(user);

      const { items } = (await user.api.get('/submissions')).body;

      expect(items).toMatchObject([{ createdAt, closesAt: '2026-03-09T23:59:59.999Z' }]);
    },
  );
});

describe('editing', () => {
  test.each([[{ ingredients: 'Figs' }], [{ description: null }], [{}]])(
    '%j changes only the given fields',
    async (update) => {
      const submission = await createSubmission(user, { description: 'Slow dough' });

      const { body } = await user.api
        .patch(`/submissions/${submission.id}`)
        .send(update)
        .expect(200);

      expect(body).toEqual({ ...submission, ...update });
    },
  );

  test('leaves the photos and counters as they are', async () => {
    const submission = await createSubmission(user);
    const update = { photoKeys: [(await uploadPhoto(user)).key], voteCount: 99 };

    const { body } = await user.api.patch(`/submissions/${submission.id}`).send(update);

    expect(body).toEqual(submission);
  });
});

describe('deleting', () => {
  test('removes the votes', async () => {
    const submission = await createSubmission(user);
    await addVotes(server, submission, 2);

    await user.api.delete(`/submissions/${submission.id}`).expect(204);

    expect(await countRows(server, 'votes')).toBe(0);
    await expectCountersToMatchRows(server);
  });

  test('withdraws the points', async () => {
    await user.api.delete(`/submissions/${(await createSubmission(user)).id}`).expect(204);

    expect((await getProfile(user)).totalPoints).toBe(0);
  });

  test('removes the photos', async () => {
    const { id, photos } = await createSubmission(user);

    await user.api.delete(`/submissions/${id}`).expect(204);

    await server.guest.get(`/media/${photos[0].key}/full`).expect(404);
    await server.runJobs();
    expect(listStoredFiles(server)).toEqual([]);
  });

  test('and submitting again gives 10 points, not 20', async () => {
    await user.api.delete(`/submissions/${(await createSubmission(user)).id}`).expect(204);

    await createSubmission(user);

    expect(await getProfile(user)).toMatchObject({ totalPoints: 10, submissionCount: 1 });
  });
});

describe.each(['patch', 'delete'])('%s', (method) => {
  test("on another user's submission answers 404", async () => {
    const { id } = await createSubmission(await createUser(server));

    expectProblem(await user.api[method](`/submissions/${id}`).send({}), 404, 'not_found');
  });

  test('after the close answers 403', async () => {
    const { id } = await createSubmission(user);
    await moveClockToClose(server);

    expectProblem(await user.api[method](`/submissions/${id}`).send({}), 403, 'challenge_closed');
  });
});
