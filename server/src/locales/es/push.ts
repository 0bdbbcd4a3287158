import { createPluralSelector } from '../plurals.js';
import type { PushTexts } from '../texts.js';

const selectPlural = createPluralSelector('es');

function describeResult(finalRank: number | null, points: number) {
  if (finalRank === null) return 'Mira quién ha subido al podio.';
  return points > 0
    ? `¡Has quedado en ${finalRank}.ª posición y ganas ${points} puntos!`
    : `Has quedado en ${finalRank}.ª posición. Mira quién ha subido al podio.`;
}

export const push: PushTexts = {
  vote: (voteCount) => ({
    title: selectPlural(voteCount, { one: 'Nuevo voto', other: 'Nuevos votos' }),
    body: selectPlural(voteCount, {
      one: 'Tu pizza tiene un voto nuevo',
      other: `Tu pizza tiene ${voteCount} votos nuevos`,
    }),
  }),
  comment: (handle, body) => ({ title: `@${handle} ha comentado tu pizza`, body }),
  challenge: (weekNumber, title) => ({ title: `Empieza la semana ${weekNumber}`, body: title }),
  result: (weekNumber, finalRank, points) => ({
    title: `Ya están los resultados de la semana ${weekNumber}`,
    body: describeResult(finalRank, points),
  }),
};
