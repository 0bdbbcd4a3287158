export const time = {
  short: {
    now: 'ahora',
    minutes: '{{count}} min',
    hours: '{{count}} h',
    days: '{{count}} d',
    weeks: '{{count}} sem',
    years: '{{count}} a',
  },
  long: {
    now: 'ahora mismo',
    minutes_one: 'hace {{count}} min',
    minutes_other: 'hace {{count}} min',
    hours_one: 'hace {{count}} hora',
    hours_other: 'hace {{count}} horas',
    days_one: 'hace {{count}} día',
    days_other: 'hace {{count}} días',
    weeks_one: 'hace {{count}} semana',
    weeks_other: 'hace {{count}} semanas',
    years_one: 'hace {{count}} año',
    years_other: 'hace {{count}} años',
  },
};
