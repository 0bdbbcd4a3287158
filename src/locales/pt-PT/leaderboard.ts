export const leaderboard = {
  title: 'Classificação',
  live: 'Em direto',
  final: 'Final',
  notShown: 'Não visível',
  period: { label: 'Semanas a mostrar', current: 'Esta semana', past: 'Anteriores' },
  rowLabel_one: '{{rank}} lugar, {{handle}}, {{count, number}} voto',
  rowLabel_other: '{{rank}} lugar, {{handle}}, {{count, number}} votos',
  ownRowLabel_one: '{{rank}} lugar, a tua pizza, {{count, number}} voto',
  ownRowLabel_other: '{{rank}} lugar, a tua pizza, {{count, number}} votos',
  profileLabel: 'Perfil de {{handle}}',
  picker: {
    title: 'Escolhe uma semana',
    label: 'Escolher semana. A mostrar a semana {{weekNumber}}, {{title}}',
    caption: 'Semana {{weekNumber}} · {{startDate}} – {{endDate}}',
    loadMore: 'Ver semanas anteriores',
  },
  result: {
    winTitle: 'Esta ganhaste tu',
    podiumTitle: 'Subiste ao pódio',
    body_one: '{{rank}} lugar com {{count, number}} voto',
    body_other: '{{rank}} lugar com {{count, number}} votos',
  },
  empty: {
    title: 'O pódio está livre',
    body: 'Ainda não há pizzas esta semana. A primeira fica logo à frente.',
    action: 'Ver o desafio',
  },
  podiumOnly: {
    title: 'Há lugar para mais',
    body: 'Todas as pizzas desta semana aparecem aqui.',
  },
  betweenWeeks: {
    title: 'O forno está a descansar',
    body: 'A votação terminou. A classificação recomeça com o próximo desafio.',
    action: 'Ver os resultados',
  },
  noPastWeeks: {
    title: 'Ainda sem resultados',
    body: 'O primeiro pódio aparece aqui quando esta semana terminar.',
  },
  emptyPastWeek: { title: 'Uma semana calma', body: 'Não há pizzas para mostrar nesta semana.' },
};
