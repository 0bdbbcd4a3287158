import { createPluralSelector } from '../plurals.js';
import type { PushTexts } from '../texts.js';

const selectPlural = createPluralSelector('de');

function describeResult(finalRank: number | null, points: number) {
  if (finalRank === null) return 'Schau, wer auf dem Treppchen steht.';
  return points > 0
    ? `Du hast den ${finalRank}. Platz belegt und ${points} Punkte geholt!`
    : `Du hast den ${finalRank}. Platz belegt. Schau, wer auf dem Treppchen steht.`;
}

export const push: PushTexts = {
  vote: (voteCount) => ({
    title: selectPlural(voteCount, { one: 'Neue Stimme', other: 'Neue Stimmen' }),
    body: selectPlural(voteCount, {
      one: 'Deine Pizza hat eine neue Stimme',
      other: `Deine Pizza hat ${voteCount} neue Stimmen`,
    }),
  }),
  comment: (handle, body) => ({ title: `@${handle} hat deine Pizza kommentiert`, body }),
  challenge: (weekNumber, title) => ({ title: `Woche ${weekNumber} hat begonnen`, body: title }),
  result: (weekNumber, finalRank, points) => ({
    title: `Das Ergebnis von Woche ${weekNumber} ist da`,
    body: describeResult(finalRank, points),
  }),
};
