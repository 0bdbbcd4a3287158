export const leaderboard = {
  title: 'Ranking',
  live: 'Ao vivo',
  final: 'Final',
  notShown: 'Não exibida',
  period: { label: 'Semanas exibidas', current: 'Esta semana', past: 'Anteriores' },
  rowLabel_one: '{{rank}} lugar, {{handle}}, {{count, number}} voto',
  rowLabel_other: '{{rank}} lugar, {{handle}}, {{count, number}} votos',
  ownRowLabel_one: '{{rank}} lugar, sua pizza, {{count, number}} voto',
  ownRowLabel_other: '{{rank}} lugar, sua pizza, {{count, number}} votos',
  profileLabel: 'Perfil de {{handle}}',
  picker: {
    title: 'Escolha uma semana',
    label: 'Escolher semana. Exibindo a semana {{weekNumber}}, {{title}}',
    caption: 'Semana {{weekNumber}} · {{startDate}} – {{endDate}}',
    loadMore: 'Ver semanas anteriores',
  },
  result: {
    winTitle: 'Essa você ganhou',
    podiumTitle: 'Você subiu ao pódio',
    body_one: '{{rank}} lugar com {{count, number}} voto',
    body_other: '{{rank}} lugar com {{count, number}} votos',
  },
  empty: {
    title: 'O pódio está livre',
    body: 'Nenhuma pizza nesta semana ainda. A primeira já sai na liderança.',
    action: 'Ver o desafio',
  },
  podiumOnly: {
    title: 'Sempre cabe mais uma',
    body: 'Todas as pizzas desta semana aparecem aqui.',
  },
  betweenWeeks: {
    title: 'O forno está descansando',
    body: 'A votação acabou. O ranking recomeça no próximo desafio.',
    action: 'Ver o resultado',
  },
  noPastWeeks: {
    title: 'Nenhum resultado ainda',
    body: 'O primeiro pódio aparece aqui quando esta semana terminar.',
  },
  emptyPastWeek: {
    title: 'Uma semana tranquila',
    body: 'Não há pizzas para mostrar nesta semana.',
  },
};
