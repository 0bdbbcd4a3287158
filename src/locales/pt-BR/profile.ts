export const profile = {
  bakingSince: 'Faz pizza desde {{month}}',
  stats: {
    points_one: 'ponto',
    points_other: 'pontos',
    pizzas_one: 'pizza',
    pizzas_other: 'pizzas',
    bestRank: 'melhor lugar',
    noRank: '–',
    noRankLabel: 'Ainda sem colocação',
  },
  history: {
    title: 'Pizzas',
    live: 'Ao vivo',
    hidden: 'Oculta',
    hiddenLabel: 'Semana {{weekNumber}}, oculta',
    label_one: 'Semana {{weekNumber}}, {{status}}, {{count, number}} voto',
    label_other: 'Semana {{weekNumber}}, {{status}}, {{count, number}} votos',
    emptyTitle: 'Nenhuma pizza ainda',
    emptyOwnBody: 'Participe de um desafio e suas pizzas aparecem aqui, semana a semana.',
    emptyOtherBody: 'A massa ainda está crescendo.',
  },
  unavailable: {
    title: 'Perfil indisponível',
    body: 'O perfil pode ter sido excluído ou não pode ser exibido para você.',
    action: 'Voltar',
  },
};
