export const time = {
  short: {
    now: 'agora',
    minutes: '{{count}} min',
    hours: '{{count}} h',
    days: '{{count}} d',
    weeks: '{{count}} sem',
    years: '{{count}} a',
  },
  long: {
    now: 'agora mesmo',
    minutes_one: 'há {{count}} min',
    minutes_other: 'há {{count}} min',
    hours_one: 'há {{count}} hora',
    hours_other: 'há {{count}} horas',
    days_one: 'há {{count}} dia',
    days_other: 'há {{count}} dias',
    weeks_one: 'há {{count}} semana',
    weeks_other: 'há {{count}} semanas',
    years_one: 'há {{count}} ano',
    years_other: 'há {{count}} anos',
  },
};
