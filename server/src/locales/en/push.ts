import { createPluralSelector } from '../plurals.js';
import type { PushTexts } from '../texts.js';

const selectPlural = createPluralSelector('en');
const selectOrdinal = createPluralSelector('en', 'ordinal');

function describeResult(finalRank: number | null, points: number) {
  if (finalRank === null) return 'See who made the podium.';
  const suffix = selectOrdinal(finalRank, { one: 'st', two: 'nd', few: 'rd', other: 'th' });
  return points > 0
    ? `You finished ${finalRank}${suffix} and earned ${points} points!`
    : `You finished ${finalRank}${suffix}. See who made the podium.`;
}

export const push: PushTexts = {
  vote: (voteCount) => ({
    title: selectPlural(voteCount, { one: 'New vote', other: 'New votes' }),
    body: selectPlural(voteCount, {
      one: 'Your pizza got a new vote',
      other: `Your pizza got ${voteCount} new votes`,
    }),
  }),
  comment: (handle, body) => ({ title: `@${handle} commented on your pizza`, body }),
  challenge: (weekNumber, title) => ({ title: `Week ${weekNumber} is open`, body: title }),
  result: (weekNumber, finalRank, points) => ({
    title: `The results of week ${weekNumber} are in`,
    body: describeResult(finalRank, points),
  }),
};
