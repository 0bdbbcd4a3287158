export const profile = {
  bakingSince: 'Backt seit {{month}}',
  stats: {
    points_one: 'Punkt',
    points_other: 'Punkte',
    pizzas_one: 'Pizza',
    pizzas_other: 'Pizzen',
    bestRank: 'bester Platz',
    noRank: '–',
    noRankLabel: 'Noch keine Platzierung',
  },
  history: {
    title: 'Pizzen',
    live: 'Live',
    hidden: 'Verborgen',
    hiddenLabel: 'Woche {{weekNumber}}, verborgen',
    label_one: 'Woche {{weekNumber}}, {{status}}, {{count, number}} Stimme',
    label_other: 'Woche {{weekNumber}}, {{status}}, {{count, number}} Stimmen',
    emptyTitle: 'Noch keine Pizzen',
    emptyOwnBody:
      'Mach bei einer Challenge mit, dann sammeln sich hier deine Pizzen, Woche für Woche.',
    emptyOtherBody: 'Der Teig geht noch.',
  },
  unavailable: {
    title: 'Profil nicht verfügbar',
    body: 'Es wurde vielleicht gelöscht oder kann dir nicht angezeigt werden.',
    action: 'Zurück',
  },
};
