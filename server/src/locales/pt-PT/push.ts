import { createPluralSelector } from '../plurals.js';
import type { PushTexts } from '../texts.js';

const selectPlural = createPluralSelector('pt-PT');

function describeResult(finalRank: number | null, points: number) {
  if (finalRank === null) return 'Vê quem subiu ao pódio.';
  return points > 0
    ? `Ficaste em ${finalRank}.º lugar e ganhaste ${points} pontos!`
    : `Ficaste em ${finalRank}.º lugar. Vê quem subiu ao pódio.`;
}

export const push: PushTexts = {
  vote: (voteCount) => ({
    title: selectPlural(voteCount, { one: 'Novo voto', other: 'Novos votos' }),
    body: selectPlural(voteCount, {
      one: 'A tua pizza recebeu um novo voto',
      other: `A tua pizza recebeu ${voteCount} novos votos`,
    }),
  }),
  comment: (handle, body) => ({ title: `@${handle} comentou a tua pizza`, body }),
  challenge: (weekNumber, title) => ({ title: `Começou a semana ${weekNumber}`, body: title }),
  result: (weekNumber, finalRank, points) => ({
    title: `Já saíram os resultados da semana ${weekNumber}`,
    body: describeResult(finalRank, points),
  }),
};
