import { createPluralSelector } from '../plurals.js';
import type { PushTexts } from '../texts.js';

const selectPlural = createPluralSelector('it');

function describeResult(finalRank: number | null, points: number) {
  if (finalRank === null) return 'Scopri chi è sul podio.';
  return points > 0
    ? `${finalRank}º posto e ${points} punti per te!`
    : `${finalRank}º posto per te. Scopri chi è sul podio.`;
}

export const push: PushTexts = {
  vote: (voteCount) => ({
    title: selectPlural(voteCount, { one: 'Nuovo voto', other: 'Nuovi voti' }),
    body: selectPlural(voteCount, {
      one: 'La tua pizza ha ricevuto un nuovo voto',
      other: `La tua pizza ha ricevuto ${voteCount} nuovi voti`,
    }),
  }),
  comment: (handle, body) => ({ title: `@${handle} ha commentato la tua pizza`, body }),
  challenge: (weekNumber, title) => ({
    title: `È iniziata la settimana ${weekNumber}`,
    body: title,
  }),
  result: (weekNumber, finalRank, points) => ({
    title: `Ecco i risultati della settimana ${weekNumber}`,
    body: describeResult(finalRank, points),
  }),
};
