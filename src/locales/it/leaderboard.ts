export const leaderboard = {
  title: 'Classifica',
  live: 'Live',
  final: 'Finale',
  notShown: 'Non visibile',
  period: { label: 'Settimane da mostrare', current: 'In corso', past: 'Precedenti' },
  rowLabel_one: '{{rank}} posto, {{handle}}, {{count, number}} voto',
  rowLabel_other: '{{rank}} posto, {{handle}}, {{count, number}} voti',
  ownRowLabel_one: '{{rank}} posto, la tua pizza, {{count, number}} voto',
  ownRowLabel_other: '{{rank}} posto, la tua pizza, {{count, number}} voti',
  profileLabel: 'Profilo di {{handle}}',
  picker: {
    title: 'Scegli una settimana',
    label: 'Scegli una settimana. Stai vedendo la settimana {{weekNumber}}, {{title}}',
    caption: 'Settimana {{weekNumber}} · {{startDate}} – {{endDate}}',
    loadMore: 'Mostra settimane precedenti',
  },
  result: {
    winTitle: 'Questa l’hai vinta tu',
    podiumTitle: 'Sei sul podio',
    body_one: '{{rank}} posto con {{count, number}} voto',
    body_other: '{{rank}} posto con {{count, number}} voti',
  },
  empty: {
    title: 'Il podio è libero',
    body: 'Ancora nessuna pizza questa settimana. La prima va subito in testa.',
    action: 'Vai alla sfida',
  },
  podiumOnly: {
    title: 'C’è ancora posto',
    body: 'Qui compaiono tutte le pizze di questa settimana.',
  },
  betweenWeeks: {
    title: 'Il forno riposa',
    body: 'Le votazioni sono chiuse. La classifica riparte con la prossima sfida.',
    action: 'Vedi i risultati',
  },
  noPastWeeks: {
    title: 'Ancora nessun risultato',
    body: 'Il primo podio comparirà qui alla fine di questa settimana.',
  },
  emptyPastWeek: { title: 'Una settimana tranquilla', body: 'Non ci sono pizze da mostrare.' },
};
