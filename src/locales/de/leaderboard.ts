export const leaderboard = {
  title: 'Rangliste',
  live: 'Live',
  final: 'Endstand',
  notShown: 'Ausgeblendet',
  period: { label: 'Angezeigte Wochen', current: 'Diese Woche', past: 'Frühere' },
  rowLabel_one: '{{rank}} Platz, {{handle}}, {{count, number}} Stimme',
  rowLabel_other: '{{rank}} Platz, {{handle}}, {{count, number}} Stimmen',
  ownRowLabel_one: '{{rank}} Platz, deine Pizza, {{count, number}} Stimme',
  ownRowLabel_other: '{{rank}} Platz, deine Pizza, {{count, number}} Stimmen',
  profileLabel: 'Profil von {{handle}}',
  picker: {
    title: 'Woche wählen',
    label: 'Woche wählen. Angezeigt wird Woche {{weekNumber}}, {{title}}',
    caption: 'Woche {{weekNumber}} · {{startDate}} – {{endDate}}',
    loadMore: 'Frühere Wochen anzeigen',
  },
  result: {
    winTitle: 'Du hast gewonnen',
    podiumTitle: 'Du stehst auf dem Treppchen',
    body_one: '{{rank}} Platz mit {{count, number}} Stimme',
    body_other: '{{rank}} Platz mit {{count, number}} Stimmen',
  },
  empty: {
    title: 'Das Treppchen ist frei',
    body: 'Diese Woche gibt es noch keine Pizza. Die erste geht in Führung.',
    action: 'Zur Challenge',
  },
  podiumOnly: {
    title: 'Da ist noch Platz',
    body: 'Jede Pizza dieser Woche erscheint hier.',
  },
  betweenWeeks: {
    title: 'Der Ofen macht Pause',
    body: 'Die Abstimmung ist beendet. Mit der nächsten Challenge startet die Rangliste neu.',
    action: 'Zum Ergebnis',
  },
  noPastWeeks: {
    title: 'Noch keine Ergebnisse',
    body: 'Die ersten Top 3 erscheinen hier, wenn diese Woche endet.',
  },
  emptyPastWeek: {
    title: 'Eine ruhige Woche',
    body: 'Für diese Woche gibt es keine Pizzen zu sehen.',
  },
};
