// The contest's rules over plain arrays, written without any of the server's code.

const PODIUM_POINTS = [100, 60, 30];

export function createModel(userCount) {
  return {
    weekNumber: 1,
    users: Array.from({ length: userCount }, () => ({ badges: new Set() })),
    /** In order of creation: { id, userIndex, weekNumber, ovenType, voterIndexes } */
    submissions: [],
  };
}

export function findSubmission(model, userIndex, weekNumber = model.weekNumber) {
  return model.submissions.find(
    (item) => item.userIndex === userIndex && item.weekNumber === weekNumber,
  );
}

function listUserSubmissions(model, userIndex) {
  return model.submissions.filter((submission) => submission.userIndex === userIndex);
}

/** The sort is stable, so ties keep the order of creation. */
export function rankWeek(model, weekNumber) {
  return model.submissions
    .filter((submission) => submission.weekNumber === weekNumber)
    .sort((left, right) => right.voterIndexes.size - left.voterIndexes.size);
}

function getFinalRank(model, submission) {
  if (submission.weekNumber === model.weekNumber) return null;
  return rankWeek(model, submission.weekNumber).indexOf(submission) + 1;
}

export function awardSubmissionBadges(model, userIndex) {
  const submissions = listUserSubmissions(model, userIndex);
  const { badges } = model.users[userIndex];
  badges.add('firstSlice');
  if (submissions.length >= 5) badges.add('pizzaEnthusiast');
  if (new Set(submissions.map(({ ovenType }) => ovenType)).size >= 3) badges.add('ovenExplorer');
  if ([0, 1, 2, 3].every((offset) => findSubmission(model, userIndex, model.weekNumber - offset))) {
    badges.add('streak4');
  }
}

/** What the user's profile and history should show. */
export function describeUser(model, userIndex) {
  const finalRanks = listUserSubmissions(model, userIndex)
    .map((submission) => getFinalRank(model, submission))
    .reverse();
  const weeklyBadges = finalRanks.flatMap((rank) => [
    ...(rank === 1 ? ['weeklyWinner'] : []),
    ...([1, 2, 3].includes(rank) ? ['podium'] : []),
  ]);
  return {
    finalRanks,
    totalPoints: finalRanks.reduce((sum, rank) => sum + 10 + (PODIUM_POINTS[rank - 1] ?? 0), 0),
    badges: [...model.users[userIndex].badges, ...weeklyBadges].sort(),
  };
}
