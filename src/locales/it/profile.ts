export const profile = {
  bakingSince: 'Sforna da {{month}}',
  stats: {
    points_one: 'punto',
    points_other: 'punti',
    pizzas_one: 'pizza',
    pizzas_other: 'pizze',
    bestRank: 'miglior posto',
    noRank: '–',
    noRankLabel: 'Ancora nessun piazzamento',
  },
  history: {
    title: 'Pizze',
    live: 'In gara',
    hidden: 'Nascosta',
    hiddenLabel: 'Settimana {{weekNumber}}, nascosta',
    label_one: 'Settimana {{weekNumber}}, {{status}}, {{count, number}} voto',
    label_other: 'Settimana {{weekNumber}}, {{status}}, {{count, number}} voti',
    emptyTitle: 'Ancora nessuna pizza',
    emptyOwnBody: 'Partecipa a una sfida e ritroverai qui le tue pizze, settimana dopo settimana.',
    emptyOtherBody: 'L’impasto sta ancora lievitando.',
  },
  unavailable: {
    title: 'Profilo non disponibile',
    body: 'Forse è stato eliminato, oppure non puoi vederlo.',
    action: 'Torna indietro',
  },
};
