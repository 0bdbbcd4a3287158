export const notifications = {
  title: 'Activité',
  markAllRead: 'Tout marquer comme lu',
  allRead: 'Toutes les notifications sont marquées comme lues.',
  emptyTitle: 'Rien pour l’instant.',
  emptyBody: 'Votes, commentaires, nouveaux défis et résultats s’afficheront ici.',
  sections: { today: 'Aujourd’hui', thisWeek: 'Cette semaine', earlier: 'Plus tôt' },
  unreadTime: '{{time}}, non lue',
  messages: {
    vote_one: 'Ta pizza a reçu <b>{{count, number}} nouveau vote</b>',
    vote_other: 'Ta pizza a reçu <b>{{count, number}} nouveaux votes</b>',
    comment: '<b>{{handle}}</b> : {{body}}',
    challenge: 'La semaine {{weekNumber}} est lancée : <b>{{title}}</b>',
    result: 'Les résultats de la <b>semaine {{weekNumber}}</b> sont tombés',
    rank: 'Tu as pris la <b>{{rank}} place</b> en semaine {{weekNumber}}',
    rankWithPoints_one:
      'Tu as pris la <b>{{rank}} place</b> en semaine {{weekNumber}} et gagné {{count, number}} point',
    rankWithPoints_other:
      'Tu as pris la <b>{{rank}} place</b> en semaine {{weekNumber}} et gagné {{count, number}} points',
  },
  channels: { activity: 'Votes et commentaires', contest: 'Défis et résultats' },
  prompt: {
    title: 'Des nouvelles toutes chaudes',
    body: 'On te prévient quand ta pizza reçoit un vote ou un commentaire, et quand un nouveau défi commence. Fais ton choix dans les Réglages.',
    allow: 'Activer les notifications',
    decline: 'Plus tard',
  },
  settings: {
    title: 'Notifications',
    votes: 'Votes',
    comments: 'Commentaires',
    challenges: 'Nouveaux défis',
    results: 'Résultats',
    undetermined: 'Les notifications ne sont pas encore activées sur ce téléphone.',
    denied: 'Les notifications sont désactivées dans les réglages du téléphone.',
    offline: 'Tu pourras les modifier au retour du réseau.',
    loadError: 'Impossible de charger tes préférences.',
  },
};
