// The contest's rules over plain arrays, written without any of the server's code.

const PODIUM_POINTS = [100, 60, 30];

function createModelUser() {
  return { badges: new Set() };
}

export function createModel(userCount) {
  return {
    weekNumber: 1,
    /** The accounts that commands choose from. A deleted one is replaced by a new one. */
    users: Array.from({ length: userCount }, createModelUser),
    /** In order of creation: { id, userIndex, weekNumber, ovenType, voters, isHidden } */
    submissions: [],
  };
}

export function findSubmission(model, userIndex) {
  return model.submissions.find(
    (item) => item.userIndex === userIndex && item.weekNumber === model.weekNumber,
  );
}

function listUserSubmissions(model, userIndex) {
  return model.submissions.filter((submission) => submission.userIndex === userIndex);
}

export function removeOpenVotes(model, userIndex) {
  for (const { weekNumber, voters } of model.submissions) {
    if (weekNumber === model.weekNumber) voters.delete(model.users[userIndex]);
  }
}

/** Past submissions stay in their rankings with a null userIndex. */
export function replaceDeletedUser(model, userIndex) {
  removeOpenVotes(model, userIndex);
  const openSubmission = findSubmission(model, userIndex);
  model.submissions = model.submissions.filter((submission) => submission !== openSubmission);
  for (const submission of listUserSubmissions(model, userIndex)) submission.userIndex = null;
  model.users[userIndex] = createModelUser();
}

/** The sort is stable, so ties keep the order of creation. */
export function rankWeek(model, weekNumber) {
  return model.submissions
    .filter((submission) => submission.weekNumber === weekNumber && !submission.isHidden)
    .sort((left, right) => right.voters.size - left.voters.size);
}

function getFinalRank(model, submission) {
  if (submission.isHidden || submission.weekNumber === model.weekNumber) return null;
  return rankWeek(model, submission.weekNumber).indexOf(submission) + 1;
}

export function awardSubmissionBadges(model, userIndex) {
  const submissions = listUserSubmissions(model, userIndex).filter(({ isHidden }) => !isHidden);
  const weekNumbers = submissions.map(({ weekNumber }) => weekNumber);
  const { badges } = model.users[userIndex];
  badges.add('firstSlice');
  if (submissions.length >= 5) badges.add('pizzaEnthusiast');
  if (new Set(submissions.map(({ ovenType }) => ovenType)).size >= 3) badges.add('ovenExplorer');
  const hasStreakUpTo = (week) =>
    [0, 1, 2, 3].every((offset) => weekNumbers.includes(week - offset));
  const lastWeek = weekNumbers.includes(model.weekNumber) ? model.weekNumber : model.weekNumber - 1;
  if (hasStreakUpTo(lastWeek)) badges.add('streak4');
}

/** What the user's profile and history should show. */
export function describeUser(model, userIndex) {
  const submissions = listUserSubmissions(model, userIndex);
  const submissionPoints = 10 * submissions.filter(({ isHidden }) => !isHidden).length;
  const finalRanks = submissions.map((submission) => getFinalRank(model, submission)).reverse();
  const weeklyBadges = finalRanks.flatMap((rank) => [
    ...(rank === 1 ? ['weeklyWinner'] : []),
    ...([1, 2, 3].includes(rank) ? ['podium'] : []),
  ]);
  return {
    finalRanks,
    totalPoints: finalRanks.reduce(
      (sum, rank) => sum + (PODIUM_POINTS[rank - 1] ?? 0),
      submissionPoints,
    ),
    badges: [...model.users[userIndex].badges, ...weeklyBadges].sort(),
  };
}
