export const notifications = {
  title: 'Neues',
  markAllRead: 'Als gelesen markieren',
  allRead: 'Alle Mitteilungen sind als gelesen markiert.',
  emptyTitle: 'Noch nichts.',
  emptyBody: 'Stimmen, Kommentare, neue Challenges und Ergebnisse erscheinen hier.',
  sections: { today: 'Heute', thisWeek: 'Diese Woche', earlier: 'Früher' },
  unreadTime: '{{time}}, ungelesen',
  messages: {
    vote_one: 'Deine Pizza hat <b>{{count, number}} neue Stimme</b>',
    vote_other: 'Deine Pizza hat <b>{{count, number}} neue Stimmen</b>',
    comment: '<b>{{handle}}</b>: {{body}}',
    challenge: 'Woche {{weekNumber}} hat begonnen: <b>{{title}}</b>',
    result: 'Das Ergebnis von <b>Woche {{weekNumber}}</b> ist da',
    rank: 'Du hast in Woche {{weekNumber}} den <b>{{rank}} Platz</b> belegt',
    rankWithPoints_one:
      'Du hast in Woche {{weekNumber}} den <b>{{rank}} Platz</b> belegt und {{count, number}} Punkt geholt',
    rankWithPoints_other:
      'Du hast in Woche {{weekNumber}} den <b>{{rank}} Platz</b> belegt und {{count, number}} Punkte geholt',
  },
  channels: { activity: 'Stimmen und Kommentare', contest: 'Challenges und Ergebnisse' },
  prompt: {
    title: 'Ofenfrisch informiert',
    body: 'Wir sagen Bescheid, wenn deine Pizza eine Stimme oder einen Kommentar bekommt und wenn eine neue Challenge startet. Was genau, wählst du in den Einstellungen.',
    allow: 'Mitteilungen erlauben',
    decline: 'Nicht jetzt',
  },
  settings: {
    title: 'Mitteilungen',
    votes: 'Stimmen',
    comments: 'Kommentare',
    challenges: 'Neue Challenges',
    results: 'Ergebnisse',
    undetermined: 'Mitteilungen sind auf diesem Handy noch nicht aktiviert.',
    denied: 'Mitteilungen sind in den Einstellungen deines Handys ausgeschaltet.',
    offline: 'Das kannst du ändern, sobald du wieder online bist.',
    loadError: 'Wir konnten deine Auswahl nicht laden.',
  },
};
