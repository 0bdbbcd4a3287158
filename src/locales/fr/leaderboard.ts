export const leaderboard = {
  title: 'Classement',
  live: 'En direct',
  final: 'Définitif',
  notShown: 'Non affichée',
  period: { label: 'Semaines affichées', current: 'Cette semaine', past: 'Précédentes' },
  rowLabel_one: '{{rank}} place, {{handle}}, {{count, number}} vote',
  rowLabel_other: '{{rank}} place, {{handle}}, {{count, number}} votes',
  ownRowLabel_one: '{{rank}} place, ta pizza, {{count, number}} vote',
  ownRowLabel_other: '{{rank}} place, ta pizza, {{count, number}} votes',
  profileLabel: 'Profil de {{handle}}',
  picker: {
    title: 'Choisis une semaine',
    label: 'Choisir une semaine. Semaine {{weekNumber}} affichée, {{title}}',
    caption: 'Semaine {{weekNumber}} · {{startDate}} – {{endDate}}',
    loadMore: 'Voir les semaines précédentes',
  },
  result: {
    winTitle: 'Tu as gagné',
    podiumTitle: 'Tu es sur le podium',
    body_one: '{{rank}} place avec {{count, number}} vote',
    body_other: '{{rank}} place avec {{count, number}} votes',
  },
  empty: {
    title: 'Le podium est libre',
    body: 'Pas encore de pizza cette semaine. La première prend la tête.',
    action: 'Voir le défi',
  },
  podiumOnly: {
    title: 'Il reste de la place',
    body: 'Toutes les pizzas de la semaine s’affichent ici.',
  },
  betweenWeeks: {
    title: 'Le four se repose',
    body: 'Les votes sont clos. Le classement repart avec le prochain défi.',
    action: 'Voir les résultats',
  },
  noPastWeeks: {
    title: 'Pas encore de résultats',
    body: 'Le premier podium s’affichera ici à la fin de cette semaine.',
  },
  emptyPastWeek: { title: 'Une semaine calme', body: 'Il n’y a aucune pizza à afficher.' },
};
