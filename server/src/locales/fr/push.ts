import { createPluralSelector } from '../plurals.js';
import type { PushTexts } from '../texts.js';

const selectPlural = createPluralSelector('fr');
const selectOrdinal = createPluralSelector('fr', 'ordinal');

function describeResult(finalRank: number | null, points: number) {
  if (finalRank === null) return 'Découvre qui est sur le podium.';
  const rank = selectOrdinal(finalRank, { one: '1re', other: `${finalRank}e` });
  return points > 0
    ? `Tu prends la ${rank} place et gagnes ${points} points\u00a0!`
    : `Tu prends la ${rank} place. Découvre qui est sur le podium.`;
}

export const push: PushTexts = {
  vote: (voteCount) => ({
    title: selectPlural(voteCount, { one: 'Nouveau vote', other: 'Nouveaux votes' }),
    body: selectPlural(voteCount, {
      one: 'Ta pizza a reçu un nouveau vote',
      other: `Ta pizza a reçu ${voteCount} nouveaux votes`,
    }),
  }),
  comment: (handle, body) => ({ title: `@${handle} a commenté ta pizza`, body }),
  challenge: (weekNumber, title) => ({ title: `La semaine ${weekNumber} est lancée`, body: title }),
  result: (weekNumber, finalRank, points) => ({
    title: `Les résultats de la semaine ${weekNumber} sont tombés`,
    body: describeResult(finalRank, points),
  }),
};
