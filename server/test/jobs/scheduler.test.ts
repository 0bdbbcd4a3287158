import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getWeekStart } from '../../src/features/challenges/schedule.js';
import { WEEK_MS } from '../../src/infrastructure/clock.js';
import { runScheduler } from '../../src/jobs/scheduler.js';
import { countRows } from '../support/assertions.js';
import {
  closeWeek,
  createSubmissionsWithVotes,
  expectCountersToMatchRows,
  listChallengeRows,
  moveClockToClose,
} from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const FOUR_SCHEDULED = Array(4).fill('scheduled');
const listStatuses = async () => (await listChallengeRows(server)).map(({ status }) => status);

async function expectOneCompleteClose() {
  const events = await server.database
    .selectFrom('point_events')
    .select('points')
    .orderBy('points')
    .execute();
  expect(events.map(({ points }) => points)).toEqual([10, 10, 60, 100]);
  // Two First Slice, two Podium and one Weekly Winner.
  expect(await countRows(server, 'user_badges')).toBe(5);
  expect(await listStatuses()).toEqual(['resulted', 'open', ...FOUR_SCHEDULED]);
  await expectCountersToMatchRows(server);
}

/** Returns services whose database throws instead of running query number `queryNumber`. */
function failAtQuery(queryNumber) {
  let queryCount = 0;
  const database = server.database.withPlugin({
    transformQuery({ node }) {
      if (++queryCount === queryNumber) throw new Error('Injected failure');
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  return { ...server.services, database };
}

test('a week starts on the Tuesday 00:00 UTC at or before any time', () => {
  const times = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  const property = fc.property(times, (time) => {
    const start = getWeekStart(time);
    expect(start.toUTCString()).toMatch(/^Tue, .* 00:00:00 GMT$/);
    expect(Math.floor((time - start) / WEEK_MS)).toBe(0);
  });
  fc.assert(property, { seed: 1 });
});

test('an empty database gets the current week and four scheduled ones', async () => {
  expect(await listStatuses()).toEqual(['open', ...FOUR_SCHEDULED]);
  expect((await listChallengeRows(server))[0]).toMatchObject({
    weekNumber: 1,
    opensAt: new Date('2026-03-03T00:00:00.000Z'),
    closesAt: new Date('2026-03-09T23:59:59.999Z'),
  });
});

test('a challenge stays open through its last millisecond', async () => {
  await moveClockToClose(server, 0);

  await server.runScheduler();

  expect(await listStatuses()).toEqual(['open', ...FOUR_SCHEDULED]);
});

test('the 26 themes repeat in order', async () => {
  for (let count = 0; count < 22; count++) await closeWeek(server);

  const themeCodes = (await listChallengeRows(server)).map(({ themeCode }) => themeCode);
  expect(new Set(themeCodes.slice(0, 26)).size).toBe(26);
  expect(themeCodes[26]).toBe(themeCodes[0]);
});

test('after ten weeks of downtime the next scheduled challenge opens in the current week', async () => {
  await createSubmissionsWithVotes(server, [1, 0]);
  const [, scheduled] = await listChallengeRows(server);
  server.clock.advance(10 * WEEK_MS);

  await server.runScheduler();

  await expectOneCompleteClose();
  const [, open, next] = await listChallengeRows(server);
  expect(open).toMatchObject({ id: scheduled.id, weekNumber: 2, opensAt: new Date('2026-05-12') });
  expect(next.opensAt).toEqual(new Date('2026-05-19'));
});

describe('several schedulers at once', () => {
  const runSchedulers = () => Promise.all([1, 2, 3].map(() => server.runScheduler()));

  test('create the first week once', async () => {
    await server.clear();

    await runSchedulers();

    expect(await listStatuses()).toEqual(['open', ...FOUR_SCHEDULED]);
  });

  test('close a week once', async () => {
    await createSubmissionsWithVotes(server, [1, 0]);
    await moveClockToClose(server);

    await runSchedulers();

    await expectOneCompleteClose();
  });
});

test('a close that crashes at any of its queries is completed by the next run', async () => {
  let queryNumber = 0;
  let hasCrashed = true;
  while (hasCrashed) {
    await server.reset();
    await createSubmissionsWithVotes(server, [0, 0]);
    await moveClockToClose(server);

    hasCrashed = await runScheduler(failAtQuery(++queryNumber)).then(
      () => false,
      () => true,
    );
    await server.runScheduler();

    await expectOneCompleteClose();
  }
  expect(queryNumber).toBeGreaterThan(10);
});
