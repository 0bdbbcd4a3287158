export const leaderboard = {
  title: 'Clasificación',
  live: 'En directo',
  final: 'Final',
  notShown: 'No visible',
  period: { label: 'Semanas que se muestran', current: 'Esta semana', past: 'Anteriores' },
  rowLabel_one: '{{rank}} posición, {{handle}}, {{count, number}} voto',
  rowLabel_other: '{{rank}} posición, {{handle}}, {{count, number}} votos',
  ownRowLabel_one: '{{rank}} posición, tu pizza, {{count, number}} voto',
  ownRowLabel_other: '{{rank}} posición, tu pizza, {{count, number}} votos',
  profileLabel: 'Perfil de {{handle}}',
  picker: {
    title: 'Elige una semana',
    label: 'Elegir semana. Se muestra la semana {{weekNumber}}, {{title}}',
    caption: 'Semana {{weekNumber}} · {{startDate}} – {{endDate}}',
    loadMore: 'Ver semanas anteriores',
  },
  result: {
    winTitle: 'Esta la has ganado tú',
    podiumTitle: 'Has subido al podio',
    body_one: '{{rank}} posición con {{count, number}} voto',
    body_other: '{{rank}} posición con {{count, number}} votos',
  },
  empty: {
    title: 'El podio está libre',
    body: 'Aún no hay pizzas esta semana. La primera se pone en cabeza.',
    action: 'Ver el reto',
  },
  podiumOnly: {
    title: 'Hay sitio para más',
    body: 'Aquí aparecen todas las pizzas de esta semana.',
  },
  betweenWeeks: {
    title: 'El horno descansa',
    body: 'La votación ha terminado. La clasificación vuelve a empezar con el próximo reto.',
    action: 'Ver los resultados',
  },
  noPastWeeks: {
    title: 'Aún no hay resultados',
    body: 'El primer podio aparecerá aquí cuando termine esta semana.',
  },
  emptyPastWeek: { title: 'Una semana tranquila', body: 'No hay pizzas que mostrar.' },
};
