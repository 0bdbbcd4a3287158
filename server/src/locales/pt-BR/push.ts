import { createPluralSelector } from '../plurals.js';
import type { PushTexts } from '../texts.js';

const selectPlural = createPluralSelector('pt-BR');

function describeResult(finalRank: number | null, points: number) {
  if (finalRank === null) return 'Veja quem subiu ao pódio.';
  return points > 0
    ? `Você ficou em ${finalRank}º lugar e ganhou ${points} pontos!`
    : `Você ficou em ${finalRank}º lugar. Veja quem subiu ao pódio.`;
}

export const push: PushTexts = {
  vote: (voteCount) => ({
    title: selectPlural(voteCount, { one: 'Novo voto', other: 'Novos votos' }),
    body: selectPlural(voteCount, {
      one: 'Sua pizza ganhou um novo voto',
      other: `Sua pizza ganhou ${voteCount} novos votos`,
    }),
  }),
  comment: (handle, body) => ({ title: `@${handle} comentou na sua pizza`, body }),
  challenge: (weekNumber, title) => ({ title: `Começou a semana ${weekNumber}`, body: title }),
  result: (weekNumber, finalRank, points) => ({
    title: `Saiu o resultado da semana ${weekNumber}`,
    body: describeResult(finalRank, points),
  }),
};
