export const safety = {
  menuLabel: 'Melden oder blockieren',
  report: {
    title: {
      submission: 'Pizza melden',
      comment: 'Kommentar melden',
      user: 'Profil melden',
    },
    body: 'Die Person erfährt nicht, von wem die Meldung kommt.',
    reasonLabel: 'Grund',
    reasons: {
      notHomemade: 'Nicht selbst gemacht',
      offensive: 'Anstößig',
      spam: 'Spam',
      notPizza: 'Keine Pizza',
      other: 'Sonstiges',
    },
    noteLabel: 'Was stimmt nicht?',
    notePlaceholder: 'Beschreib der Moderation, was du gesehen hast',
    noteTooLong: 'Verwende höchstens {{maxLength, number}} Zeichen.',
    changeReason: 'Anderen Grund wählen',
    send: 'Meldung senden',
    thanksTitle: 'Danke',
    thanksBody:
      'Die Moderation sieht sich das an. Meldungen wie deine halten Fornada freundlich und fair.',
  },
  block: {
    action: '{{handle}} blockieren',
    title: 'Profil blockieren?',
    body: 'Pizzen, Kommentare und Profil von {{handle}} siehst du nicht mehr – und umgekehrt. Die Person wird nicht benachrichtigt. Aufheben kannst du das in den Einstellungen.',
    confirm: 'Blockieren',
    success: '{{handle}} ist blockiert.',
  },
  blockedUsers: {
    title: 'Blockierte Profile',
    explanation: 'Pizzen, Kommentare und Profile dieser Personen siehst du nicht – und umgekehrt.',
    unblock: 'Freigeben',
    unblockLabel: '{{handle}} freigeben',
    success: '{{handle}} ist nicht mehr blockiert.',
    emptyTitle: 'Niemand ist blockiert',
    emptyBody:
      'Wenn dich jemand stört, blockiere die Person über ihre Pizza, ihren Kommentar oder ihr Profil.',
  },
  hidden: {
    title: 'Deine Pizza wurde verborgen',
    body: 'Die Moderation hat sie aus dem Wettbewerb genommen. Sie bringt keine Punkte, zählt aber als dein Beitrag für diese Woche. Wenn das ein Irrtum ist, schreib uns.',
  },
};
