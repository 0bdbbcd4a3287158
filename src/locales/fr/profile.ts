export const profile = {
  bakingSince: 'Aux fourneaux depuis {{month}}',
  stats: {
    points_one: 'point',
    points_other: 'points',
    pizzas_one: 'pizza',
    pizzas_other: 'pizzas',
    bestRank: 'meilleure place',
    noRank: '–',
    noRankLabel: 'Pas encore de classement',
  },
  history: {
    title: 'Pizzas',
    live: 'En lice',
    hidden: 'Masquée',
    hiddenLabel: 'Semaine {{weekNumber}}, masquée',
    label_one: 'Semaine {{weekNumber}}, {{status}}, {{count, number}} vote',
    label_other: 'Semaine {{weekNumber}}, {{status}}, {{count, number}} votes',
    emptyTitle: 'Pas encore de pizza',
    emptyOwnBody: 'Participe à un défi et retrouve tes pizzas ici, semaine après semaine.',
    emptyOtherBody: 'La pâte lève encore.',
  },
  unavailable: {
    title: 'Profil indisponible',
    body: 'Il a peut-être été supprimé, ou tu ne peux pas le voir.',
    action: 'Retour',
  },
};
