export const profile = {
  bakingSince: 'Faz pizzas desde {{month}}',
  stats: {
    points_one: 'ponto',
    points_other: 'pontos',
    pizzas_one: 'pizza',
    pizzas_other: 'pizzas',
    bestRank: 'melhor lugar',
    noRank: '–',
    noRankLabel: 'Ainda sem classificação',
  },
  history: {
    title: 'Pizzas',
    live: 'Em curso',
    hidden: 'Oculta',
    hiddenLabel: 'Semana {{weekNumber}}, oculta',
    label_one: 'Semana {{weekNumber}}, {{status}}, {{count, number}} voto',
    label_other: 'Semana {{weekNumber}}, {{status}}, {{count, number}} votos',
    emptyTitle: 'Ainda sem pizzas',
    emptyOwnBody: 'Participa num desafio e as tuas pizzas juntam-se aqui, semana a semana.',
    emptyOtherBody: 'A massa ainda está a levedar.',
  },
  unavailable: {
    title: 'Perfil indisponível',
    body: 'O perfil pode ter sido eliminado ou não te pode ser mostrado.',
    action: 'Voltar',
  },
};
