export const profile = {
  bakingSince: 'Horneando desde {{month}}',
  stats: {
    points_one: 'punto',
    points_other: 'puntos',
    pizzas_one: 'pizza',
    pizzas_other: 'pizzas',
    bestRank: 'mejor posición',
    noRank: '–',
    noRankLabel: 'Aún sin posición',
  },
  history: {
    title: 'Pizzas',
    live: 'En curso',
    hidden: 'Oculta',
    hiddenLabel: 'Semana {{weekNumber}}, oculta',
    label_one: 'Semana {{weekNumber}}, {{status}}, {{count, number}} voto',
    label_other: 'Semana {{weekNumber}}, {{status}}, {{count, number}} votos',
    emptyTitle: 'Aún no hay pizzas',
    emptyOwnBody: 'Participa en un reto y tus pizzas se irán reuniendo aquí, semana a semana.',
    emptyOtherBody: 'La masa todavía está reposando.',
  },
  unavailable: {
    title: 'Perfil no disponible',
    body: 'Puede que se haya eliminado o que no puedas verlo.',
    action: 'Volver',
  },
};
