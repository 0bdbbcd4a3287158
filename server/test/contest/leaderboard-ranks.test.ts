import { expect, test } from 'vitest';
import { PAGE_SIZE } from '../../src/features/leaderboard/ranking-snapshot.js';
import { createSubmission, getLeaderboard, listAllPages, postVote } from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { createUsers } from '../support/users.js';

const server = useTestServer();

async function createAuthorsOfTwoPages() {
  const authors = await createUsers(server, PAGE_SIZE + 3);
  await Promise.all(authors.map((author) => createSubmission(author)));
  return authors;
}

test("every author's own row equals their row in the list", async () => {
  const authors = await createAuthorsOfTwoPages();
  const rows = await listAllPages(authors[0], '/leaderboard');

  const leaderboards = await Promise.all(authors.map((author) => getLeaderboard(author)));

  const ownRows = leaderboards.map(({ viewerRow }) => viewerRow);
  expect(ownRows.toSorted((left, right) => left.rank - right.rank)).toEqual(rows);
});

test('a vote at once moves a submission from a cached later page to the first', async () => {
  const authors = await createAuthorsOfTwoPages();
  const rows = await listAllPages(authors[0], '/leaderboard');
  const voter = authors.find(({ id }) => id === rows[0].author.id);
  const { submissionId } = rows.at(-1);

  await postVote(voter, { id: submissionId }).expect(201);

  const { items, viewerRow } = await getLeaderboard(voter);
  expect([items[0].submissionId, viewerRow.rank]).toEqual([submissionId, 2]);
});
