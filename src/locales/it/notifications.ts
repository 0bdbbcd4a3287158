export const notifications = {
  title: 'Notifiche',
  markAllRead: 'Segna come lette',
  allRead: 'Tutte le notifiche sono segnate come lette.',
  emptyTitle: 'Ancora niente.',
  emptyBody: 'Qui compariranno voti, commenti, nuove sfide e risultati.',
  sections: { today: 'Oggi', thisWeek: 'Questa settimana', earlier: 'Meno recenti' },
  unreadTime: '{{time}}, da leggere',
  messages: {
    vote_one: 'La tua pizza ha ricevuto <b>{{count, number}} nuovo voto</b>',
    vote_other: 'La tua pizza ha ricevuto <b>{{count, number}} nuovi voti</b>',
    comment: '<b>{{handle}}</b>: {{body}}',
    challenge: 'È iniziata la settimana {{weekNumber}}: <b>{{title}}</b>',
    result: 'Ecco i risultati della <b>settimana {{weekNumber}}</b>',
    rank: '<b>{{rank}} posto</b> per te nella settimana {{weekNumber}}',
    rankWithPoints_one:
      '<b>{{rank}} posto</b> e {{count, number}} punto per te nella settimana {{weekNumber}}',
    rankWithPoints_other:
      '<b>{{rank}} posto</b> e {{count, number}} punti per te nella settimana {{weekNumber}}',
  },
  channels: { activity: 'Voti e commenti', contest: 'Sfide e risultati' },
  prompt: {
    title: 'Notizie appena sfornate',
    body: 'Ti avvisiamo quando la tua pizza riceve un voto o un commento e quando inizia una nuova sfida. Scegli quali nelle Impostazioni.',
    allow: 'Attiva le notifiche',
    decline: 'Non ora',
  },
  settings: {
    title: 'Notifiche',
    votes: 'Voti',
    comments: 'Commenti',
    challenges: 'Nuove sfide',
    results: 'Risultati',
    undetermined: 'Le notifiche non sono ancora attive su questo telefono.',
    denied: 'Le notifiche sono disattivate nelle impostazioni del telefono.',
    offline: 'Potrai cambiarle quando torni online.',
    loadError: 'Non siamo riusciti a caricare le tue preferenze.',
  },
};
