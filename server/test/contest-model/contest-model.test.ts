import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createModerator } from '../support/console.js';
import {
  expectCountersToMatchRows,
  getLeaderboard,
  listAllPages,
  listChallengeRows,
} from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createUsers, getProfile } from '../support/users.js';
import { commandArbitrary, commands, USER_COUNT } from './commands.js';
import { createModel, describeUser, rankWeek } from './model.js';

const server = useTestServer();

// One test plays hundreds of commands, and many more while it shrinks a failure.
const TIMEOUT_MS = 600_000;

async function expectUsersToMatch({ model, users }) {
  for (const [userIndex, user] of users.entries()) {
    const { totalPoints, badges } = await getProfile(user);
    const history = await listAllPages(user, `/users/${user.id}/submissions`);
    expect({
      finalRanks: history.map(({ finalRank }) => finalRank),
      totalPoints,
      badges: badges.flatMap(({ code, awardCount }) => Array(awardCount).fill(code)).sort(),
    }).toEqual(describeUser(model, userIndex));
  }
}

async function expectLeaderboardsToMatch({ model }) {
  const observer = await createUser(server);
  for (const { id, weekNumber } of (await listChallengeRows(server)).slice(0, model.weekNumber)) {
    const { items } = await getLeaderboard(observer, { challengeId: id });
    expect(items.map((row) => [row.rank, row.submissionId, row.voteCount])).toEqual(
      rankWeek(model, weekNumber).map((item, index) => [index + 1, item.id, item.voters.size]),
    );
  }
}

test(
  'random weeks give the ranks, counters, points and badges of the reference model',
  async () => {
    const steps = fc.array(commandArbitrary, { maxLength: 160, size: 'max' });
    const property = fc.asyncProperty(steps, async (sequence) => {
      await server.reset();
      const context = {
        server,
        model: createModel(USER_COUNT),
        moderator: await createModerator(server),
        users: await createUsers(server, USER_COUNT),
      };

      for (const { name, input } of sequence) {
        await commands[name].run(context, input);
        server.clock.advance(1000);
      }

      await expectUsersToMatch(context);
      await expectLeaderboardsToMatch(context);
      await expectCountersToMatchRows(server);
    });

    await fc.assert(property, { seed: 20260303, numRuns: 6 });
  },
  TIMEOUT_MS,
);
