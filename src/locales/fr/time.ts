export const time = {
  short: {
    now: 'à l’instant',
    minutes: '{{count}} min',
    hours: '{{count}} h',
    days: '{{count}} j',
    weeks: '{{count}} sem.',
    years: '{{count}} a',
  },
  long: {
    now: 'à l’instant',
    minutes_one: 'il y a {{count}} min',
    minutes_other: 'il y a {{count}} min',
    hours_one: 'il y a {{count}} heure',
    hours_other: 'il y a {{count}} heures',
    days_one: 'il y a {{count}} jour',
    days_other: 'il y a {{count}} jours',
    weeks_one: 'il y a {{count}} semaine',
    weeks_other: 'il y a {{count}} semaines',
    years_one: 'il y a {{count}} an',
    years_other: 'il y a {{count}} ans',
  },
};
