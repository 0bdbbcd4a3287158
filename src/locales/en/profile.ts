export const profile = {
  bakingSince: 'Baking since {{month}}',
  // Each caption stands below its number.
  stats: {
    points_one: 'point',
    points_other: 'points',
    pizzas_one: 'pizza',
    pizzas_other: 'pizzas',
    bestRank: 'best finish',
    noRank: '–',
    noRankLabel: 'No finish yet',
  },
  history: {
    title: 'Pizzas',
    live: 'Live',
    hidden: 'Hidden',
    hiddenLabel: 'Week {{weekNumber}}, hidden',
    label_one: 'Week {{weekNumber}}, {{status}}, {{count, number}} vote',
    label_other: 'Week {{weekNumber}}, {{status}}, {{count, number}} votes',
    emptyTitle: 'No pizzas yet',
    emptyOwnBody: 'Enter a challenge and your pizzas collect here, week by week.',
    emptyOtherBody: 'The dough is still rising.',
  },
  unavailable: {
    title: 'This baker isn’t available',
    body: 'The profile may have been deleted, or it can’t be shown to you.',
    action: 'Go back',
  },
};
